import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, View, type PressableProps } from 'react-native';

import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { Touchable } from '../controls/touchable';
import { createStyles } from '../theme/create-styles';
import { radius, spacing } from '../theme/metrics';

interface ListRowProps extends Pick<
  PressableProps,
  'accessibilityLabel' | 'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress'
> {
  title: string;
  /** Muted text after the title. */
  titleSuffix?: string;
  detail?: string;
  leading?: ReactNode;
  /** Wraps below the text when the row is too narrow for both. */
  badge?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with no `badge` and no `trailing`. */
  hasChevron?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

const MIN_TEXT_WIDTH = 130;
/** A longer title takes the row's full width, which moves the badge below it. */
const MAX_INLINE_TITLE_LENGTH = 30;

export function ListRow({
  title,
  titleSuffix,
  detail,
  leading,
  badge,
  trailing,
  onPress,
  hasChevron,
  isSelected,
  isDestructive,
  disabled,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const style = [styles.row, isSelected && styles.selected, disabled && styles.disabled];
  const textBasis = title.length > MAX_INLINE_TITLE_LENGTH ? '100%' : MIN_TEXT_WIDTH * PixelRatio.getFontScale();
  const isChevronVisible = hasChevron ?? (onPress !== undefined && !badge && !trailing);

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: textBasis }]}>
          <Text weight="medium" color={isDestructive ? 'critical' : 'text'}>
            {title}
            {titleSuffix !== undefined && <Text color="muted"> {titleSuffix}</Text>}
          </Text>
          {detail !== undefined && (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {badge}
      </View>
      {trailing}
      {isChevronVisible && <Icon icon={ChevronRight} size={18} color="disabled" />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;

  return (
    <Touchable
      aria-selected={isSelected}
      disabled={disabled}
      feedback="highlight"
      onPress={() => onPress()}
      style={style}
      {...pressableProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.lg,
  },
  selected: { backgroundColor: colors.fill },
  disabled: { opacity: 0.5 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
