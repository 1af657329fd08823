import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';
import { useTheme } from './use-theme';

/** Evaluates `buildStyles` once per theme and returns a hook that selects the current theme's styles. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_THEME);
  const darkStyles = buildStyles(DARK_THEME);

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
