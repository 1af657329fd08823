import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';
import { useTheme } from '@/design';

/** Returns the theme of the surfaces that the navigators draw behind screens during a transition. */
export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page, card: colors.card } };
}
