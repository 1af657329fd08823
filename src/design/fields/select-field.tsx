import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ModalSelector from 'react-native-modal-selector';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../content/text';
import type { Option } from '../controls/option';
import { ToggleIndicator } from '../controls/toggle-indicator';
import { ListRow } from '../layout/list-row';
import { createStyles } from '../theme/create-styles';
import { CONTROL_HEIGHT, radius, spacing } from '../theme/metrics';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';
import { PickerField } from './picker-field';

interface SelectFieldProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
}

// ModalSelector hides every option except the first from TalkBack unless this prop overrides it.
const OPTION_PROPS = { importantForAccessibility: 'auto' };

export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <ModalSelector<Option<Value>>
      data={options}
      selectedKey={value}
      keyExtractor={(option: Option<Value>) => option.value}
      componentExtractor={(option) => (
        <ListRow title={option.label} trailing={<ToggleIndicator control="radio" value={option.value === value} />} />
      )}
      customSelector={
        <PickerField label={label} value={selectedOption?.label} disabled={disabled} onPress={() => setIsOpen(true)} />
      }
      header={
        <Text role="heading" variant="heading" style={styles.title}>
          {label}
        </Text>
      }
      visible={isOpen}
      onChange={(option) => onChange(option.value)}
      onModalClose={() => setIsOpen(false)}
      animationType="fade"
      backdropPressToClose
      listItemAccessible
      passThruProps={OPTION_PROPS}
      cancelButtonAccessible
      cancelButtonAccessibilityLabel={t('common.cancel')}
      cancelText={t('common.cancel')}
      cancelTextPassThruProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
      overlayStyle={{
        ...styles.overlay,
        paddingTop: insets.top + spacing.md,
        paddingBottom: insets.bottom + spacing.md,
      }}
      optionContainerStyle={styles.options}
      optionStyle={styles.option}
      cancelContainerStyle={styles.cancelContainer}
      cancelStyle={styles.cancel}
      cancelTextStyle={styles.cancelText}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { alignItems: 'center', justifyContent: 'flex-end', padding: spacing.md, backgroundColor: colors.scrim },
  title: { paddingHorizontal: 22, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  options: {
    width: '100%',
    maxWidth: 480,
    padding: 0,
    paddingBottom: spacing.md,
    borderRadius: radius.xxl,
    backgroundColor: colors.floating,
  },
  option: { padding: 0, borderBottomWidth: 0 },
  cancelContainer: { alignSelf: 'center', width: '100%', maxWidth: 480 },
  cancel: {
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: radius.lg,
    backgroundColor: colors.floating,
  },
  cancelText: { ...TEXT_STYLES.subheading, color: colors.text },
}));
