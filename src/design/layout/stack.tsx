import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: SpacingName;
}

export function Stack({ gap = 'md', style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}
