import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../content/text';
import { createStyles } from '../theme/create-styles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import type { Option } from './option';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <Text
              variant="detail"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'text' : 'muted'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.xxl, backgroundColor: colors.fill },
  segment: { flexGrow: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, padding: spacing.sm },
  selection: {
    position: 'absolute',
    inset: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor: colors.outline,
    backgroundColor: isDark ? colors.fillPressed : colors.card,
  },
}));
