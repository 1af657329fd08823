import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '../content/text';
import { IconButton } from '../controls/icon-button';
import { useAnnouncement } from '../feedback/use-announcement';
import { Stack } from '../layout/stack';
import { spacing } from '../theme/metrics';
import { MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/use-theme';
import { useFieldStyles } from './use-field-styles';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  error?: string;
  hint?: string;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  hasCounter,
  isPassword,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <Stack gap="sm">
      <Text weight="medium">{label}</Text>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, error !== undefined && fieldStyles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {isPassword && (
          <View style={styles.reveal}>
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? t('design.hidePassword') : t('design.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      {(message !== undefined || hasCounter) && (
        <View style={styles.footer}>
          <Text variant="caption" color={error === undefined ? 'muted' : 'critical'} style={styles.message}>
            {message}
          </Text>
          {hasCounter && (
            <Text variant="caption" color="muted" tabular>
              {`${inputProps.value?.length ?? 0}/${inputProps.maxLength}`}
            </Text>
          )}
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, maxHeight: 200, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  reveal: { marginRight: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
