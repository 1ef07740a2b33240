import { PALETTES } from '../../constants/colors';
import type { Html } from './html';

const colors = PALETTES.light;

/** A class per tone, named after it, sets `--fill`, `--tint` and `--text`. */
const TONE_CLASSES = Object.entries(colors.tones)
  .map(([tone, { fill, tint, text }]) => `.${tone}{--fill:${fill};--tint:${tint};--text:${text}}`)
  .join('');

/** Uses the phone's system font, because the print view cannot read the app's bundled fonts. */
export const REPORT_STYLES: Html = {
  markup: `<style>
${TONE_CLASSES}
@page { margin: 36pt }
@media screen { body { max-width: 720px; padding: 32px } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html { -webkit-text-size-adjust: none }
body { margin: 0 auto; color: ${colors.text}; font: 12px/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif }
h1, h2, p { margin: 0 }
h1 { font-size: 26px; line-height: 1.2 }
h2 { font-size: 14px; break-after: avoid }
section { margin-top: 18px; break-inside: avoid }
table { width: 100%; margin-top: 6px; border-collapse: collapse }
tr { break-inside: avoid }
th, td { padding: 0; font-weight: 400; text-align: left; overflow-wrap: anywhere }
svg { display: block; width: 100%; margin-top: 6px; font-size: 11px; fill: ${colors.secondaryText} }
svg line { stroke: ${colors.border} }
svg rect { fill: var(--fill) }

header { display: flex; justify-content: space-between; gap: 24px; padding-bottom: 14px; border-bottom: 2px solid ${colors.accent} }
.period { font-size: 15px; font-weight: 600 }
.brand { color: ${colors.accent}; font-size: 18px; font-weight: 700 }
.secondary { color: ${colors.secondaryText}; font-size: 11px }
.columns { display: flex; gap: 28px }
.columns > *, .tile { flex: 1 }
.tiles { display: flex; gap: 10px }
.tile { padding: 10px 14px; border-radius: 10px; background: var(--tint); color: var(--text) }
.tile b { display: block; font-size: 22px; line-height: 1.2 }
.notice { padding: 10px 14px; border-radius: 10px; background: ${colors.tones.none.tint} }

.bars th, .bars td { height: 21px; white-space: nowrap }
.bars td:nth-child(2) { width: 100%; padding: 0 10px }
.bars td:last-child { text-align: right }
.bar { display: flex; gap: 1px; height: 10px; overflow: hidden; border-radius: 5px; background: ${colors.track} }
.bar i { background: var(--fill) }
.rows th, .rows td { padding: 4px 10px 4px 0; border-bottom: 1px solid ${colors.border}; vertical-align: baseline }
.rows td:last-child { padding-right: 0 }
.totals td { text-align: right }

.days { margin-top: 0; break-before: page; break-inside: auto }
.days table { font-size: 11px; white-space: nowrap }
.days tr > :last-child { width: 100%; white-space: normal }
.days thead th { color: ${colors.secondaryText}; font-weight: 600 }
.days .secondary { font-size: 10px }
.badge { padding: 1px 7px; border-radius: 5px; background: var(--tint); color: var(--text); font-weight: 600 }
.note { font-style: italic; white-space: pre-wrap }
</style>`,
};
