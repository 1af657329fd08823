import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type ListRenderItem, type ListRenderItemInfo } from 'react-native';

import { Spinner } from '../feedback/spinner';
import { SectionTitle } from '../layout/section-title';
import { Stack } from '../layout/stack';
import { createStyles } from '../theme/create-styles';
import { radius, spacing } from '../theme/metrics';
import { useScrollProps, type RefreshHandler } from './use-scroll-props';

interface ScreenListProps<Item> {
  data: readonly Item[];
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item) => string;
  /** `rows` draws one card behind each section's items; `cards` only spaces the items. */
  variant?: 'rows' | 'cards';
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactNode;
  /** Rendered after the last item. */
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

export function ScreenList<Item>({
  data,
  renderItem,
  keyExtractor,
  variant = 'rows',
  getSectionTitle,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  isLoadingMore,
}: ScreenListProps<Item>): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps(onRefresh);
  const sectionTitles = data.map((item) => getSectionTitle?.(item) ?? null);

  function renderCell(info: ListRenderItemInfo<Item>): ReactElement {
    const title = sectionTitles[info.index];
    const isFirst = title !== sectionTitles[info.index - 1];
    const isLast = title !== sectionTitles[info.index + 1];
    const rowStyle = [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow];

    return (
      <>
        {isFirst && title ? (
          <View style={styles.spaced}>
            <SectionTitle>{title}</SectionTitle>
          </View>
        ) : null}
        <View style={variant === 'rows' ? rowStyle : styles.spaced}>{renderItem(info)}</View>
      </>
    );
  }

  return (
    <FlatList
      {...scrollProps}
      data={data}
      renderItem={renderCell}
      keyExtractor={keyExtractor}
      keyboardDismissMode="on-drag"
      onEndReached={() => onEndReached?.()}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      ListFooterComponent={isLoadingMore ? <Spinner /> : <>{footer}</>}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  spaced: { marginBottom: spacing.md },
  empty: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.sm, backgroundColor: colors.card },
  firstRow: { paddingTop: spacing.sm, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  lastRow: {
    marginBottom: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
}));
