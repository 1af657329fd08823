import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSurface } from '../layout/surface';
import { useLayout } from '../layout/use-layout';
import { spacing } from '../theme/metrics';

/** Returns the `contentContainerStyle` of a screen's scroll container: gutters, maximum width and bottom inset. */
export function useContentStyle(): ViewStyle {
  const { gutter, maxContentWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const isOnPage = useSurface() === 'page';

  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
    paddingHorizontal: gutter,
    paddingTop: isOnPage ? 0 : spacing.sm,
    paddingBottom: insets.bottom + spacing.lg,
  };
}
