import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../theme/themes';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';
import { useTheme } from '../theme/use-theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, so that a changing count does not move the layout. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
