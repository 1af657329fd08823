import Slider from '@react-native-community/slider';
import Layers from 'lucide-react-native/icons/layers-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Icon, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/design';

interface OpacitySliderProps {
  value: number;
  onChange: (value: number) => void;
}

export function OpacitySlider({ value, onChange }: OpacitySliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <Icon icon={Layers} size={18} color="white" />
      <Slider
        accessibilityLabel={t('camera.overlayOpacity')}
        minimumValue={0.1}
        maximumValue={0.8}
        step={0.05}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.white}
        maximumTrackTintColor={colors.disabled}
        thumbTintColor={colors.white}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: 210,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.photoOverlay,
  },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
}));
