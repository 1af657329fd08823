import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import ModalSelector from 'react-native-modal-selector';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../content/text';
import type { Option } from '../controls/option';
import { ToggleIndicator } from '../controls/toggle-indicator';
import { ListRow } from '../layout/list-row';
import { createStyles } from '../theme/create-styles';
import { CONTROL_HEIGHT, MAX_SHEET_WIDTH, radius, spacing } from '../theme/metrics';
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

  function selectOption(option: Option<Value>): void {
    // On iOS, ModalSelector repeats this call after each dismissal, and passes the selected key in place of an option.
    if (isOpen) onChange(option.value);
  }

  // The header provides the backdrop because `backdropPressToClose` remounts the options on every render.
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
        <>
          <Pressable aria-hidden tabIndex={-1} onPress={() => setIsOpen(false)} style={styles.backdrop} />
          <View style={styles.title}>
            <Text role="heading" variant="heading">
              {label}
            </Text>
          </View>
        </>
      }
      visible={isOpen}
      onChange={selectOption}
      onModalClose={() => setIsOpen(false)}
      animationType="fade"
      listItemAccessible
      passThruProps={OPTION_PROPS}
      cancelButtonAccessible
      cancelButtonAccessibilityLabel={t('common.cancel')}
      cancelText={t('common.cancel')}
      cancelTextPassThruProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
      overlayStyle={{ ...styles.overlay, paddingTop: insets.top }}
      optionContainerStyle={styles.options}
      optionStyle={styles.option}
      scrollViewPassThruProps={{ style: styles.scrollView, alwaysBounceVertical: false }}
      cancelContainerStyle={{ ...styles.cancelContainer, paddingBottom: insets.bottom + spacing.lg }}
      cancelStyle={styles.cancel}
      cancelTextStyle={styles.cancelText}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { alignItems: 'center', padding: 0, backgroundColor: colors.scrim },
  options: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    marginBottom: 0,
    padding: 0,
    backgroundColor: colors.transparent,
  },
  backdrop: { flexGrow: 1, minHeight: spacing.md },
  title: {
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.floating,
  },
  scrollView: { flexGrow: 0, backgroundColor: colors.floating },
  option: { marginHorizontal: -spacing.xxs, padding: 0, borderBottomWidth: 0 },
  cancelContainer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    backgroundColor: colors.floating,
  },
  cancel: {
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  cancelText: { ...TEXT_STYLES.subheading, color: colors.text },
}));
