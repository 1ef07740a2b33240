import { PALETTES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground: string, background: string): number {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowestContrast(foregrounds: string[], backgrounds: string[]): number {
  return Math.min(
    ...foregrounds.flatMap((text) => backgrounds.map((fill) => computeContrast(text, fill))),
  );
}

describe.each(Object.entries(PALETTES))('%s palette', (_, colors) => {
  const surfaces = [colors.page, colors.card, colors.muted];

  test.each(Object.entries(colors.tones))(
    'text in tone %s is legible on its tint and on every surface',
    (_tone, { text, tint }) => {
      expect(findLowestContrast([text], [tint, ...surfaces])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test('body and secondary text are legible on every surface and tint', () => {
    const tints = Object.values(colors.tones).map(({ tint }) => tint);

    expect(
      findLowestContrast([colors.text, colors.secondaryText], [...surfaces, ...tints]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('button text is legible on the accent', () => {
    expect(computeContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
