import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '../content/icon';
import { Touchable } from '../controls/touchable';
import { useSurface } from '../layout/surface';
import { createStyles } from '../theme/create-styles';
import { MIN_TOUCH_SIZE, radius } from '../theme/metrics';
import { MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/use-theme';
import { useFieldStyles } from './use-field-styles';

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

const MAX_QUERY_LENGTH = 80;

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const isOnPage = useSurface() === 'page';

  return (
    <View style={[styles.box, isOnPage && styles.onPage]}>
      <View style={styles.icon}>
        <Icon icon={Search} size={18} color="muted" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={isOnPage ? colors.placeholder : colors.muted}
        value={value}
        onChangeText={onChangeText}
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <Touchable aria-label={t('design.clearSearch')} onPress={() => onChangeText('')} style={styles.clear}>
          <Icon icon={CircleX} size={18} color="muted" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  onPage: { backgroundColor: colors.card },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  input: { paddingLeft: 40, paddingRight: 0 },
  clear: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
