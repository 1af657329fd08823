import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

interface DevButtonProps {
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

/** The screenshot script hides every element with this `testID`. */
export function DevButton({ label, accessibilityLabel, isSelected, onPress }: DevButtonProps): ReactNode {
  return (
    <Pressable
      testID="dev-control"
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 3, paddingVertical: 7, borderRadius: 4, backgroundColor: '#2a3038', opacity: 0.65 },
  selected: { backgroundColor: '#0b4596', opacity: 1 },
  label: { color: '#ffffff', fontSize: 10, textAlign: 'center' },
});
