import { FlashList } from '@shopify/flash-list';
import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { corner, gutter, touchTarget, wideGutter } from '@/constants/tokens';
import { itemsIn, type CachedList } from '@/lib/cache/reads';
import { useFormats } from '@/lib/format';
import { themedStyles, useIsPhone, useIsRoomy, useIsWide } from '@/lib/theme';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';
import { Column } from './Flex';
import { ListCell } from './ListCell';
import { Placeholder, Unloaded, type PlaceholderOptions, type Reading } from './Placeholder';
import {
  TableHeadings,
  TableLine,
  widenedForAmounts,
  type Sorting,
  type TableColumn,
} from './Table';

/** A generated infinite hook's result, or any read of a whole list. */
export interface ListReading<Item> extends Reading<CachedList<Item>> {
  isPlaceholderData?: boolean;
  hasNextPage?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface RecordListOptions<Item> {
  query: ListReading<Item>;
  keyOf: (item: Item) => string;
  /** The record on a phone, and everywhere if there are no columns. */
  card: (item: Item) => ReactElement;
  columns?: TableColumn<Item>[];
  /** What pressing a table row does. */
  onOpen?: (item: Item) => void;
  sorting?: Sorting;
  isMarked?: (item: Item) => boolean;
  /** One icon-sized control at either end of a table row. */
  before?: (item: Item) => ReactNode;
  after?: (item: Item) => ReactNode;
  beforeHeadings?: ReactNode;
  /** Search, filters and totals. On a phone they scroll away with the list. */
  header?: ReactNode;
  empty: PlaceholderOptions;
}

/** A table of no more rows than this is drawn whole, and ends where they do. */
const mostPlainRows = 20;

const useStyles = themedStyles((palette) => ({
  narrow: { padding: gutter, paddingTop: 4 },
  card: { paddingBottom: 8 },
  wide: { padding: wideGutter, paddingTop: 4 },
  aroundTable: { flexGrow: 1, gap: 12 },
  // Inside a scroller a phone ignores flexBasis, and would draw every row.
  filling: { flexGrow: 1, height: 260 },
  table: {
    backgroundColor: palette.card,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
    overflow: 'hidden',
  },
  end: { width: touchTarget },
  start: { width: touchTarget, marginRight: -10, zIndex: 1 },
}));

/**
 * The one list scaffold: cards on phones and a table elsewhere, with paging, pull to
 * refresh, and the loading, empty, error and forbidden states. It fills a Page with `scrolls={false}`.
 */
export function RecordList<Item>({
  query,
  keyOf,
  card,
  columns,
  onOpen,
  sorting,
  isMarked,
  before,
  after,
  beforeHeadings,
  header,
  empty,
}: RecordListOptions<Item>): ReactNode {
  const [styles, wide, phone] = [useStyles(), useIsWide(), useIsPhone()];
  const margins = wide ? styles.wide : styles.narrow;
  const pulling = usePullToRefresh(query.refetch);
  const [formats, roomy] = [useFormats(), useIsRoomy()];
  const items = useMemo(() => itemsIn(query.data), [query.data]);
  const fitted = useMemo(
    () =>
      columns
        ?.filter(({ lesser }) => roomy || !lesser)
        .map((column) => widenedForAmounts(column, items, formats)),
    [columns, roomy, items, formats],
  );
  const nothing =
    query.data === undefined ? <Unloaded query={query} /> : <Placeholder {...empty} />;
  const more =
    query.error || query.isPaused ? (
      <Unloaded query={query} />
    ) : (
      <ActivityIndicator aria-label="Loading more" style={{ margin: gutter }} />
    );
  const paged = {
    data: items,
    keyExtractor: keyOf,
    CellRendererComponent: ListCell,
    onEndReached: () => query.hasNextPage && void query.fetchNextPage?.({ cancelRefetch: false }),
    onEndReachedThreshold: 1,
    ListFooterComponent: query.hasNextPage ? more : null,
    maintainVisibleContentPosition: { disabled: true },
  };

  if (phone || !fitted) {
    return (
      <FlashList
        {...paged}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={margins}
        ListHeaderComponent={
          <Column gap={8} style={styles.card}>
            {header}
          </Column>
        }
        ListEmptyComponent={nothing}
        {...pulling}
        renderItem={({ item }) => <View style={styles.card}>{card(item)}</View>}
      />
    );
  }

  const lineOf = (item: Item): ReactElement => (
    <TableLine
      columns={fitted}
      item={item}
      marked={isMarked?.(item)}
      onPress={onOpen && (() => onOpen(item))}
      before={before && <View style={styles.start}>{before(item)}</View>}
      // Keyed, so that a recycled row never keeps the open menu of another record.
      after={
        after && (
          <View key={keyOf(item)} style={styles.end}>
            {after(item)}
          </View>
        )
      }
    />
  );
  const long = query.hasNextPage || items.length > mostPlainRows;
  return (
    // In a low window the header scrolls away, so that the table keeps some rows.
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[margins, styles.aroundTable]}
    >
      {header}
      <View style={[styles.table, long && styles.filling]}>
        <TableHeadings
          columns={fitted}
          sorting={sorting}
          before={before && <View style={styles.start}>{beforeHeadings}</View>}
          after={after && <View style={styles.end} />}
        />
        {long ? (
          <FlashList
            // A new sort or filter starts at the top.
            key={[sorting?.value, query.isPlaceholderData].join()}
            {...paged}
            {...pulling}
            nestedScrollEnabled
            renderItem={({ item }) => lineOf(item)}
          />
        ) : (
          <>
            {items.length === 0 && <View style={{ padding: gutter }}>{nothing}</View>}
            {items.map((item) => (
              <Fragment key={keyOf(item)}>{lineOf(item)}</Fragment>
            ))}
          </>
        )}
      </View>
    </ScrollView>
  );
}
