// Renders the app's icons and splash images from the SVG mark.
import { readFile, writeFile } from 'node:fs/promises';

import { Resvg } from '@resvg/resvg-js';

interface ImageVariant {
  fileName: string;
  sizePx: number;
  /** The mark's size as a fraction of the image's. */
  markScale: number;
  background?: string;
  /** CSS that overrides the mark's colors. */
  style?: string;
}

const ASSET_DIRECTORY = 'apps/mobile/assets';
/** Android can mask away all of an adaptive icon but a central circle of 66/108 of its width. */
const ADAPTIVE_MARK_SCALE = 0.6;
const WHITE_STYLE = '.twig { stroke: #fff } rect, .pollen { fill: #fff }';
const DARK_STYLE = `.twig { stroke: #C5DDD2 } .long-catkin { fill: #8FC4AE }
  .short-catkin, .leaf { fill: #5B907B } .pollen { fill: #F2BC3F }`;

const VARIANTS: ImageVariant[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.88, background: '#FDFBF9' },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    style: WHITE_STYLE,
  },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 1.1, style: WHITE_STYLE },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 0.86 },
  { fileName: 'splash-icon-dark.png', sizePx: 1024, markScale: 0.86, style: DARK_STYLE },
];

function renderPng(
  markSvg: string,
  { sizePx, markScale, background, style }: ImageVariant,
): Buffer {
  const margin = (1 - markScale) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 1 1">
    <style>${style ?? ''}</style>
    <g transform="translate(${margin} ${margin}) scale(${markScale})">${markSvg}</g>
  </svg>`;
  return new Resvg(svg, { background, font: { loadSystemFonts: false } }).render().asPng();
}

const markSvg = await readFile(`${ASSET_DIRECTORY}/brand/mark.svg`, 'utf8');
for (const variant of VARIANTS) {
  await writeFile(`${ASSET_DIRECTORY}/${variant.fileName}`, renderPng(markSvg, variant));
}
console.log(`Wrote ${VARIANTS.length} images to ${ASSET_DIRECTORY}`);
