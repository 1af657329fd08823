import { useWindowDimensions } from 'react-native';

import { spacing } from '../theme/metrics';

interface Layout {
  isTablet: boolean;
  /** Whether the side navigation has room for labels beside its icons. */
  isWide: boolean;
  gutter: number;
  maxContentWidth: number;
}

const TABLET_MIN_WIDTH = 700;
const WIDE_MIN_WIDTH = 1100;

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;

  return {
    isTablet,
    isWide: width >= WIDE_MIN_WIDTH,
    gutter: isTablet ? spacing.xl : spacing.lg,
    maxContentWidth: isTablet ? 720 : 480,
  };
}
