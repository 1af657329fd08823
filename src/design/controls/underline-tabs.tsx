import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Text } from '../content/text';
import { useLayout } from '../layout/use-layout';
import { createStyles } from '../theme/create-styles';
import { MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import type { Option } from './option';
import { Touchable } from './touchable';

interface UnderlineTabsProps<Value extends string> {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Extends across the gutters of the enclosing scroll view, and scrolls when the labels do not fit. */
export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const { gutter } = useLayout();

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { marginHorizontal: -gutter }]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="detail" weight={isSelected ? 'bold' : 'medium'} color={isSelected ? 'text' : 'muted'}>
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="detail" weight="bold" color={isSelected ? 'brand' : 'muted'} tabular>
                {option.count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.outline },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.text },
}));
