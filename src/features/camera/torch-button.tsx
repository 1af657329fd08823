import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles, Icon, MIN_TOUCH_SIZE, radius, Touchable } from '@/design';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t(isOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
      onPress={() => onChange(!isOn)}
      style={[styles.button, isOn && styles.on]}
    >
      <Icon icon={Flashlight} size={24} color={isOn ? 'black' : 'white'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  on: { backgroundColor: colors.warningFill },
}));
