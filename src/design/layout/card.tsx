import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '../content/text';
import { createStyles } from '../theme/create-styles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { SurfaceContext } from './surface';

interface CardProps extends ViewProps {
  title?: string;
  description?: string;
  /** Rendered opposite the title. */
  action?: ReactNode;
  /** `rows` leaves the padding to its `ListRow` children. */
  variant?: 'padded' | 'rows';
}

export function Card({
  title,
  description,
  action,
  variant = 'padded',
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.card, styles[variant], style]} {...props}>
      {title !== undefined && (
        <View style={[styles.header, variant === 'rows' && styles.rowsHeader]}>
          <View style={styles.headerText}>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            {description !== undefined && (
              <Text variant="detail" color="muted">
                {description}
              </Text>
            )}
          </View>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      )}
      <SurfaceContext value="card">{children}</SurfaceContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radius.xl, backgroundColor: colors.card },
  padded: { gap: spacing.md, padding: spacing.xl },
  rows: { padding: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  rowsHeader: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  headerText: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  // The negative margin keeps a 44-point touch target from increasing the header's height.
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginVertical: -10 },
}));
