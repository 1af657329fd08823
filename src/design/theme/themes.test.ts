import { processColor } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type ColorName } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES: ColorName[] = ['page', 'card', 'floating', 'inset'];
const SURFACE_TEXT_COLORS: ColorName[] = ['text', 'muted', 'brand', 'critical', 'positive', 'warning', 'info'];

const TEXT_PAIRS: ColorName[][] = [
  ...SURFACES.flatMap((surface) => SURFACE_TEXT_COLORS.map((text) => [text, surface])),
  ['placeholder', 'card'],
  ['placeholder', 'floating'],
  ['text', 'fill'],
  ['text', 'fillPressed'],
  ['muted', 'fill'],
  ['onInverted', 'inverted'],
  ['onInverted', 'invertedPressed'],
  ['white', 'brandFill'],
  ['white', 'brandFillPressed'],
  ['white', 'criticalFill'],
  ['white', 'criticalFillPressed'],
  ['white', 'photoOverlay'],
  ['black', 'warningFill'],
];

function getChannels(color: string) {
  const argb = Number(processColor(color));
  return [24, 16, 8, 0].map((shift) => ((argb >>> shift) & 255) / 255);
}

/** Returns the WCAG relative luminance of `color` composited over `backdrop`. */
function getLuminance(color: string, backdrop: string) {
  const [alpha, ...channels] = getChannels(color);
  const [, ...backdropChannels] = getChannels(backdrop);
  const [red, green, blue] = channels
    .map((channel, index) => channel * alpha + backdropChannels[index] * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(text: string, background: string, backdrop: string) {
  const luminances = [getLuminance(text, backdrop), getLuminance(background, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the known contrast ratio of white on #767676', () => {
  expect(getContrastRatio('#ffffff', '#767676', '#000000')).toBeCloseTo(4.54, 2);
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_, { colors, tones }) => {
  function getLowestContrastRatio(text: string, background: string) {
    return Math.min(...SURFACES.map((surface) => getContrastRatio(text, background, colors[surface])));
  }

  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (text, background) => {
    expect(getLowestContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(['background', 'strongBackground'] as const)('tone %s', (tint) => {
    it.each(Object.entries(tones))('has a contrast of at least 4.5 for %s text', (_name, tone) => {
      expect(getLowestContrastRatio(tone.text, tone[tint])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it('has a contrast of at least 4.5 for the label of a critical button', () => {
      expect(getLowestContrastRatio(colors.critical, tones.critical[tint])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });
});
