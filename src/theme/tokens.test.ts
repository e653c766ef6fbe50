import { DARK_COLORS, LIGHT_COLORS } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['neutral', 'success', 'warning', 'error', 'info'];
const SURFACES = ['background', 'card', 'inset', 'sheet'];

function parseColor(hex) {
  return hex.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
}

function blendColors(overlay, surface) {
  return surface.map((channel, index) => overlay[index] * overlay[3] + channel * (1 - overlay[3]));
}

function calculateLuminance(color) {
  const [red, green, blue] = color.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(firstNames, secondNames) {
  return firstNames.flatMap(firstName => secondNames.map(secondName => [firstName, secondName]));
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  test('text has a contrast of 4.5 on every opaque surface', () => {
    const failingPairs = [
      ...listPairs(['text', 'muted', 'placeholder', ...TONES], SURFACES),
      ...listPairs(['onHero', 'onHeroMuted'], ['heroStart', 'heroMiddle', 'heroEnd']),
      ['onPrimary', 'primary'],
    ].filter(
      ([text, surface]) =>
        calculateContrast(parseColor(colors[text]), parseColor(colors[surface])) <
        MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  test('status text has a contrast of 4.5 on its tint', () => {
    const failingPairs = listPairs(TONES, SURFACES).filter(([tone, surface]) => {
      const background = blendColors(
        parseColor(colors[`${tone}Tint`]),
        parseColor(colors[surface]),
      );
      return calculateContrast(parseColor(colors[tone]), background) < MIN_TEXT_CONTRAST;
    });

    expect(failingPairs).toEqual([]);
  });
});
