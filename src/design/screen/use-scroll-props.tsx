import { use, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useTheme } from '../theme/use-theme';
import { ScrollContext } from './scroll-context';
import { useContentStyle } from './use-content-style';

/** The refresh indicator stays visible until a returned promise settles. */
export type RefreshHandler = () => unknown;

const DIVIDER_SCROLL_OFFSET = 4;

/** Returns the props that every vertical scroll container of a `Screen` shares. */
export function useScrollProps(onRefresh?: RefreshHandler): ScrollViewProps {
  const { colors } = useTheme();
  const contentContainerStyle = useContentStyle();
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
    contentContainerStyle,
  };
}
