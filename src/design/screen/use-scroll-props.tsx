import { use, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../layout/use-layout';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/use-theme';
import { ScrollContext } from './scroll-context';

/** The refresh indicator stays visible until a returned promise settles. */
export type RefreshHandler = () => unknown;

const DIVIDER_SCROLL_OFFSET = 4;

/** Returns the props that every vertical scroll container of a `Screen` shares. */
export function useScrollProps(onRefresh?: RefreshHandler): ScrollViewProps {
  const { colors } = useTheme();
  const { gutter, maxContentWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const setIsScrolled = use(ScrollContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh?.()).finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 32,
    onScroll: (event) => setIsScrolled?.(event.nativeEvent.contentOffset.y > DIVIDER_SCROLL_OFFSET),
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        tintColor={colors.muted}
        colors={[colors.brand]}
        progressBackgroundColor={colors.floating}
      />
    ),
    contentContainerStyle: {
      flexGrow: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: maxContentWidth,
      paddingHorizontal: gutter,
      paddingBottom: insets.bottom + spacing.lg,
    },
  };
}
