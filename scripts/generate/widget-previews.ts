// Renders the example pictures that Android's widget picker shows.
import { globSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { Resvg } from '@resvg/resvg-js';

import { applyOpacity, PALETTES } from '../../apps/mobile/src/constants/colors';

const ASSET_DIRECTORY = 'apps/mobile/assets';
const FONT_FILES = globSync('node_modules/@expo-google-fonts/work-sans/{400Regular,700Bold}/*.ttf');
const PIXELS_PER_DP = 2;

const { card, text, secondaryText, tones } = PALETTES.light;

function drawBox(x: number, y: number, width: number, height: number, fill = card, radius = 12) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawCaption(x: number, y: number, content: string): string {
  return `<text x="${x}" y="${y}" font-size="13" fill="${secondaryText}">${content}</text>`;
}

function drawValue(x: number, y: number, content: string, size = 17, fill = text): string {
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="700" fill="${fill}">${content}</text>`;
}

function drawLevelBar(x: number, y: number, width: number): string[] {
  const step = (width + 3) / 5;
  return [true, true, false, false, false].map((isFilled, index) =>
    drawBox(
      x + index * step,
      y,
      step - 3,
      8,
      isFilled ? tones.low.fill : applyOpacity(text, 0.12),
      4,
    ),
  );
}

async function writePreview(name: string, width: number, height: number, shapes: string[]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Work Sans">
    ${drawBox(0, 0, width, height, tones.low.tint, 24)}${shapes.join('')}
  </svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: PIXELS_PER_DP },
    font: { loadSystemFonts: false, fontFiles: FONT_FILES },
  }).render();
  await writeFile(`${ASSET_DIRECTORY}/widget-preview-${name}.png`, image.asPng());
}

await writePreview('small', 160, 160, [
  drawCaption(16, 29, 'Today'),
  drawValue(14, 94, 'B', 56, tones.low.text),
  drawValue(16, 127, 'Grass 2 Low', 14),
  ...drawLevelBar(16, 136, 128),
]);

await writePreview('large', 320, 288, [
  drawCaption(16, 29, 'Today'),
  drawValue(14, 95, 'B', 56, tones.low.text),
  drawValue(72, 62, 'Grass 2 Low'),
  ...drawLevelBar(72, 71, 232),
  drawCaption(72, 98, 'AQI 32 · Good'),
  drawBox(16, 118, 140, 64),
  drawCaption(28, 143, 'Best time out'),
  drawValue(28, 166, '7–9 AM'),
  drawBox(164, 118, 140, 64),
  drawCaption(176, 143, 'Tomorrow'),
  drawValue(176, 166, '↑ Higher'),
  drawValue(16, 213, 'How do you feel?', 15),
  ...['Good', 'Okay', 'Rough'].flatMap((label, index) => [
    drawBox(16 + index * 98.5, 224, 91, 48),
    `<g text-anchor="middle">${drawValue(61.5 + index * 98.5, 253, label, 14)}</g>`,
  ]),
]);
console.log(`Wrote the widget previews to ${ASSET_DIRECTORY}`);
