import type { ImageSource } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../content/icon';
import { createStyles } from '../theme/create-styles';
import { radius } from '../theme/metrics';
import { PhotoImage } from './photo-image';

export type PhotoSource = ImageSource;

export interface PhotoProps {
  /** The placeholder stays visible while this is absent, loading or unavailable. */
  source: PhotoSource | null | undefined;
  /** The side of a square thumbnail. Without it, the photo fills its parent's width at `aspectRatio`. */
  size?: number;
  aspectRatio?: number;
  /** Omit it when adjacent text already describes the photo. */
  label?: string;
  cornerRadius?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Photo({
  source,
  size,
  aspectRatio = 4 / 3,
  label,
  cornerRadius = radius.md,
  style,
  children,
}: PhotoProps): ReactElement {
  const styles = useStyles();
  const sizeStyle = size === undefined ? { aspectRatio } : { width: size, height: size };
  const accessibilityProps =
    label === undefined ? {} : ({ accessible: true, role: 'img', 'aria-label': label } as const);

  return (
    <View style={[styles.frame, sizeStyle, { borderRadius: cornerRadius }, style]} {...accessibilityProps}>
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon icon={ImageIcon} color="disabled" strokeWidth={1.6} />
      </View>
      {source && <PhotoImage source={source} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.fill },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
}));
