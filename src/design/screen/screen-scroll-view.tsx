import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { spacing, type SpacingName } from '../theme/metrics';
import { useScrollProps, type RefreshHandler } from './use-scroll-props';

interface ScreenScrollViewProps {
  children: ReactNode;
  gap?: SpacingName;
  onRefresh?: RefreshHandler;
  ref?: Ref<ScrollView>;
}

export function ScreenScrollView({ children, gap = 'md', onRefresh, ref }: ScreenScrollViewProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);

  return (
    <ScrollView
      {...scrollProps}
      ref={ref}
      contentContainerStyle={[scrollProps.contentContainerStyle, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}
