import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { Touchable } from '../controls/touchable';
import { Stack } from '../layout/stack';
import { spacing } from '../theme/metrics';
import { useFieldStyles } from './use-field-styles';

interface PickerFieldProps {
  label: string;
  /** The text of the current selection. */
  value: string | undefined;
  onPress: () => void;
  disabled?: boolean;
}

export function PickerField({ label, value, onPress, disabled }: PickerFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Stack gap="sm">
      <Text weight="medium">{label}</Text>
      <Touchable
        aria-label={label}
        aria-valuetext={value}
        disabled={disabled}
        feedback="highlight"
        onPress={openPicker}
        style={[fieldStyles.box, styles.box]}
      >
        <Text color={disabled ? 'muted' : 'text'} style={styles.value}>
          {value}
        </Text>
        {!disabled && <Icon icon={ChevronDown} color="muted" />}
      </Touchable>
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  value: { flexShrink: 1 },
});
