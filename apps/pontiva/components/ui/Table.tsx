import { noMoney, type Money } from '@pontiva/domain/money';
import { useMemo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { corner, gutter, touchTarget } from '@/constants/tokens';
import type { Formats } from '@/lib/format';
import { useTextScale } from '@/lib/text-size';
import { themedStyles } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export interface TableColumn<Item> {
  title: string;
  /** A string is set as one line of text. */
  cell: (item: Item) => ReactNode;
  /** A fixed width, at the usual text size. Without one it shares the rest by `share`. */
  width?: number;
  share?: number;
  numeric?: boolean;
  /** A RecordList shows it only where there is room. */
  lesser?: boolean;
  /** In a RecordList, widens the column to fit the largest of these. */
  amountOf?: (item: Item) => Money | null | undefined;
  /** Makes the heading sort by this name. A leading "-" on the chosen sort reverses it. */
  sortBy?: string;
}

/** The room that each character of an amount needs. */
export const digitWidth = 9;

export function widenedForAmounts<Item>(
  column: TableColumn<Item>,
  items: Item[],
  { money }: Formats,
): TableColumn<Item> {
  const { amountOf, width = 0 } = column;
  if (!amountOf) return column;
  const longest = items.reduce((most, item) => {
    const amount = amountOf(item) ?? noMoney;
    return amount.length > most.length ? amount : most;
  }, noMoney);
  return { ...column, width: Math.max(width, digitWidth * money(longest).length) };
}

export interface Sorting {
  value: string | undefined;
  onChange: (sort: string) => void;
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: palette.faintLine,
  },
  head: { backgroundColor: palette.page, borderTopWidth: 0 },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: touchTarget,
    paddingHorizontal: gutter,
    outlineOffset: -2,
  },
  headCells: { minHeight: 36 },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 36 },
  sorter: { minHeight: 28, borderRadius: corner.badge, outlineOffset: 2 },
  marked: { backgroundColor: palette.inset },
}));

function sizeOf<Item>(
  { width, share = 1, numeric }: TableColumn<Item>,
  textScale: number,
): ViewStyle {
  return {
    ...(width ? { width: width * textScale } : { flex: share, minWidth: 0 }),
    justifyContent: numeric ? 'flex-end' : 'flex-start',
  };
}

interface LineOptions<Item> {
  columns: TableColumn<Item>[];
  /** Controls of its own, such as a tick box or a menu, which can't sit inside the row's button. */
  before?: ReactNode;
  after?: ReactNode;
}

export function TableHeadings<Item>({
  columns,
  sorting,
  before,
  after,
}: LineOptions<Item> & { sorting?: Sorting }): ReactNode {
  const [styles, scale] = [useStyles(), useTextScale()];
  return (
    <View style={[styles.line, styles.head]}>
      {before}
      <View style={[styles.cells, styles.headCells]}>
        {columns.map((column, index) => {
          const { title, sortBy } = column;
          const words = (
            <AppText variant="overline" paint="softInk" numberOfLines={1}>
              {title}
            </AppText>
          );
          if (!sorting || !sortBy)
            return (
              <View key={index} style={[styles.cell, sizeOf(column, scale)]}>
                {words}
              </View>
            );
          const [rising, falling] = [sorting.value === sortBy, sorting.value === `-${sortBy}`];
          return (
            <Tappable
              key={index}
              aria-label={`Sort by ${title}`}
              aria-pressed={rising || falling}
              onPress={() => sorting.onChange(rising ? `-${sortBy}` : sortBy)}
              hitSlop={8}
              style={[styles.cell, styles.sorter, sizeOf(column, scale)]}
            >
              {words}
              {(rising || falling) && (
                <Icon name={rising ? 'arrow-up' : 'arrow-down'} size={12} paint="brand" />
              )}
            </Tappable>
          );
        })}
      </View>
      {after}
    </View>
  );
}

function Cells<Item>({ columns, item }: { columns: TableColumn<Item>[]; item: Item }): ReactNode {
  const [styles, scale] = [useStyles(), useTextScale()];
  return columns.map((column, index) => {
    const content = column.cell(item);
    return (
      <View key={index} style={[styles.cell, sizeOf(column, scale)]}>
        {typeof content === 'string' || typeof content === 'number' ? (
          <AppText numeric={column.numeric} numberOfLines={1}>
            {content}
          </AppText>
        ) : (
          content
        )}
      </View>
    );
  });
}

export function TableLine<Item>({
  columns,
  item,
  onPress,
  marked,
  before,
  after,
}: LineOptions<Item> & { item: Item; onPress?: () => void; marked?: boolean }): ReactNode {
  const styles = useStyles();
  // A long list renders again with every fetch and tick, and its cells need not.
  const cells = useMemo(() => <Cells columns={columns} item={item} />, [columns, item]);
  return (
    <View style={[styles.line, marked && styles.marked]}>
      {before}
      {onPress ? (
        <Tappable onPress={onPress} style={styles.cells}>
          {cells}
        </Tappable>
      ) : (
        <View style={styles.cells}>{cells}</View>
      )}
      {after}
    </View>
  );
}
