import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ItemRow } from '@/components/ui/Rows';
import { TableHeadings, TableLine, type TableColumn } from '@/components/ui/Table';
import { useIsPhone } from '@/lib/theme';

interface TotalledColumn<Item> extends TableColumn<Item> {
  /** What the last line shows. */
  total?: string;
}

interface ReportRowsOptions<Item> {
  rows: Item[];
  columns: TotalledColumn<Item>[];
  /** The row on a phone. */
  inBrief: (row: Item) => { title: string; caption: string; figure: string };
  /** The list behind the row. */
  opens?: (row: Item) => Href;
}

const rowsAtFirst = 40;

const arrowColumn = {
  title: '',
  width: 18,
  cell: () => <Icon name="chevron-forward" size={18} paint="softInk" />,
};

function TotalsLine<Item>({ columns }: { columns: TotalledColumn<Item>[] }): ReactNode {
  const totals = columns.map((column) => ({
    ...column,
    amountOf: undefined,
    cell: () => (
      <AppText variant="strong" numeric={column.numeric}>
        {column.total}
      </AppText>
    ),
  }));
  return <TableLine marked columns={totals} item={null} />;
}

/** The lower half of a report: its table. */
export function ReportRows<Item>({
  rows,
  columns,
  inBrief,
  opens,
}: ReportRowsOptions<Item>): ReactNode {
  const asTable = !useIsPhone();
  const [shownCount, setShownCount] = useState(rowsAtFirst);
  const shownColumns = opens ? [...columns, arrowColumn] : columns;

  function lineOf(row: Item, index: number): ReactNode {
    const open = opens && ((): void => router.push(opens(row)));
    if (asTable) return <TableLine key={index} columns={shownColumns} item={row} onPress={open} />;
    const { figure, ...words } = inBrief(row);
    return (
      <ItemRow
        key={index}
        {...words}
        trailing={
          <AppText numeric variant="strong">
            {figure}
          </AppText>
        }
        onPress={open}
      />
    );
  }

  if (rows.length === 0 && !asTable) return null;
  return (
    <Card flush>
      {asTable && <TableHeadings columns={shownColumns} />}
      {rows.slice(0, shownCount).map(lineOf)}
      {rows.length > shownCount && (
        <Button
          kind="plain"
          label={`Show all ${rows.length}`}
          onPress={() => setShownCount(Infinity)}
        />
      )}
      {asTable && <TotalsLine columns={shownColumns} />}
    </Card>
  );
}
