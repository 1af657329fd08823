import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/use-theme';

/** Four viewfinder corners around a check mark, in a 64 × 64 view box. */
const LOGO_PATH =
  'M14 23v-3a6 6 0 0 1 6-6h3M41 14h3a6 6 0 0 1 6 6v3M50 41v3a6 6 0 0 1-6 6h-3M23 50h-3a6 6 0 0 1-6-6v-3M23.5 32.5l6 6 11-12.5';

export function Logo({ size = 28 }: { size?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={colors.brandFill} />
      <Path
        d={LOGO_PATH}
        fill="none"
        stroke={colors.white}
        strokeWidth={4.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
