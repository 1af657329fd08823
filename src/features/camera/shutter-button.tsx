import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, Touchable } from '@/design';

interface ShutterButtonProps {
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ disabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable aria-label={t('camera.shutter')} disabled={disabled} onPress={onPress} style={styles.ring}>
      <View style={[styles.disc, disabled && styles.disabled]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: { width: 78, height: 78, padding: 3, borderWidth: 4, borderColor: colors.white, borderRadius: radius.pill },
  disc: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.white },
  disabled: { opacity: 0.5, transform: [{ scale: 0.9 }] },
}));
