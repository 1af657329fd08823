import seed from './seed-tokens.json';

const light = seed.light.color;
const dark = seed.dark.color;

// SEED's brand and critical fills have less than 4.5:1 contrast with white text, so darker fills replace them.
const FIXED_COLORS = {
  brandFill: '#d14700',
  brandFillPressed: light.paletteCarrot800,
  criticalFill: light.bgCriticalSolidPressed,
  criticalFillPressed: light.fgCriticalContrast,
  warningFill: light.bgWarningSolid,
  /** For shapes that have no text on them. */
  accent: light.paletteCarrot600,
  majorFinding: light.fgCritical,
  minorFinding: '#f5a300',
  photoOverlay: '#000000b3',
  white: '#ffffff',
  black: '#000000',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: light.bgLayerBasement,
  card: light.bgLayerDefault,
  floating: light.bgLayerFloating,
  inset: light.bgLayerFill,
  fill: light.bgNeutralWeakAlpha,
  fillPressed: light.bgNeutralWeakAlphaPressed,
  inverted: light.bgNeutralInverted,
  invertedPressed: light.bgNeutralInvertedPressed,
  text: light.fgNeutral,
  muted: light.fgNeutralMuted,
  placeholder: '#6b7280',
  disabled: light.fgNeutralSubtle,
  onInverted: light.fgNeutralInverted,
  brand: light.paletteCarrot800,
  critical: light.bgCriticalSolidPressed,
  positive: light.fgPositiveContrast,
  warning: light.fgWarningContrast,
  info: light.fgInformativeContrast,
  divider: light.strokeNeutralSubtle,
  outline: light.strokeNeutralMuted,
  fieldBorder: light.strokeNeutralWeak,
  scrim: light.bgOverlay,
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...FIXED_COLORS,
  page: dark.bgLayerBasement,
  card: dark.bgLayerDefault,
  floating: dark.bgLayerFloating,
  inset: dark.bgLayerFill,
  fill: dark.bgNeutralWeak,
  fillPressed: dark.bgNeutralWeakPressed,
  inverted: dark.bgNeutralInverted,
  invertedPressed: dark.bgNeutralInvertedPressed,
  text: dark.fgNeutral,
  // SEED's dark muted text is indistinguishable from its primary text; its subtle text still exceeds 4.5:1.
  muted: dark.fgNeutralSubtle,
  placeholder: dark.fgPlaceholder,
  disabled: dark.fgPlaceholder,
  onInverted: dark.fgNeutralInverted,
  brand: dark.paletteCarrot800,
  critical: dark.fgCritical,
  positive: dark.fgPositiveContrast,
  warning: dark.fgWarningContrast,
  info: dark.fgInformativeContrast,
  divider: dark.strokeNeutralSubtle,
  outline: dark.strokeNeutralMuted,
  fieldBorder: dark.strokeNeutralWeak,
  scrim: dark.bgOverlay,
};

export type Tone = 'neutral' | 'brand' | 'positive' | 'warning' | 'critical' | 'info';

interface ToneColors {
  /** The tint on a card. */
  background: string;
  /** A stronger tint, which stays visible on the page colour. */
  strongBackground: string;
  text: string;
  icon: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
  shadows: { medium: string; high: string };
}

function createTheme(colorScheme: 'light' | 'dark', colors: Theme['colors']): Theme {
  const { color, shadow } = seed[colorScheme];

  function createTone(role: 'Brand' | 'Positive' | 'Warning' | 'Critical' | 'Informative'): ToneColors {
    return {
      background: color[`bg${role}Weak`],
      strongBackground: color[`bg${role}WeakPressed`],
      text: color[`fg${role}Contrast`],
      icon: color[`fg${role}`],
    };
  }

  return {
    isDark: colorScheme === 'dark',
    colors,
    tones: {
      neutral: { background: colors.fill, strongBackground: colors.fill, text: colors.muted, icon: colors.muted },
      brand: { ...createTone('Brand'), text: colors.brand, icon: colors.brand },
      positive: createTone('Positive'),
      warning: createTone('Warning'),
      critical: createTone('Critical'),
      info: createTone('Informative'),
    },
    shadows: { medium: shadow.s2, high: shadow.s3 },
  };
}

export const LIGHT_THEME = createTheme('light', LIGHT_COLORS);
export const DARK_THEME = createTheme('dark', DARK_COLORS);
