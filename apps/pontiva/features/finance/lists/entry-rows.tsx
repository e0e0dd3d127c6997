import { daysFromTo } from '@pontiva/domain/calendar';
import { isAboveZero } from '@pontiva/domain/money';
import type { EntrySummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import type { TableColumn } from '@/components/ui/Table';
import { counted, useFormats } from '@/lib/format';
import { numberColumnWidth } from '../../orders/order-columns';
import { EntryStatusBadge } from '../EntryStatusBadge';
import { useOpenEntry } from '../use-open-entry';
import { whatItIsFor } from '../words';

export function LateBadge({ dueDate }: { dueDate: string }): ReactNode {
  const days = daysFromTo(dueDate, useFormats().today);
  return <Badge tone="alarm" icon="alert-circle" label={`${counted(days, 'day')} late`} />;
}

const columnsFor = {
  receivable: ['number', 'who', 'what', 'issued', 'due', 'status', 'amount', 'left'],
  payable: ['who', 'what', 'category', 'due', 'status', 'amount', 'left'],
  own: ['number', 'what', 'issued', 'due', 'status', 'amount', 'left'],
} as const;

type TableKind = keyof typeof columnsFor;
type ColumnName = (typeof columnsFor)[TableKind][number];

export function useEntryColumns(
  kind: TableKind,
  entries: EntrySummary[],
): TableColumn<EntrySummary>[] {
  const { day } = useFormats();

  const columns: Record<ColumnName, TableColumn<EntrySummary>> = {
    number: {
      title: 'Invoice',
      width: numberColumnWidth(entries.map(({ number }) => ({ number: number ?? 0 }))),
      cell: (entry) => <AppText variant="strong">#{entry.number}</AppText>,
    },
    who: {
      title: kind === 'payable' ? 'Pay to' : 'Client',
      share: 3,
      cell: (entry) => (
        <AppText variant="medium" numberOfLines={1}>
          {entry.counterparty}
        </AppText>
      ),
    },
    what: {
      title: 'For',
      share: 3,
      cell: (entry) => (
        <AppText paint="softInk" numberOfLines={1}>
          {whatItIsFor(entry)}
        </AppText>
      ),
    },
    category: { title: 'Category', lesser: true, share: 2, cell: (entry) => entry.category },
    issued: {
      title: 'Issued',
      lesser: true,
      width: 104,
      sortBy: 'issueDate',
      cell: (entry) => day(entry.issueDate),
    },
    due: {
      title: 'Due',
      width: 120,
      sortBy: 'dueDate',
      cell: ({ overdue, dueDate }) => (overdue ? <LateBadge dueDate={dueDate} /> : day(dueDate)),
    },
    status: {
      title: 'Status',
      lesser: true,
      width: 60,
      cell: (entry) => <EntryStatusBadge status={entry.status} />,
    },
    amount: {
      title: 'Amount',
      width: 88,
      numeric: true,
      sortBy: 'amount',
      amountOf: (entry) => entry.amount,
      cell: (entry) => (
        <Amount variant="body" value={entry.amount} struck={entry.status === 'void'} />
      ),
    },
    left: {
      title: 'Left',
      width: 88,
      numeric: true,
      amountOf: (entry) => entry.left,
      cell: (entry) => <Amount value={entry.left} />,
    },
  };
  return columnsFor[kind].map((name) => columns[name]);
}

export function EntryCard({ entry, title }: { entry: EntrySummary; title: string }): ReactNode {
  const [{ day, money }, openEntry] = [useFormats(), useOpenEntry()];
  const partly = isAboveZero(entry.left) && entry.left !== entry.amount;
  return (
    <Card alarming={entry.overdue} onPress={() => openEntry(entry)}>
      <Column gap={4}>
        <Row>
          <AppText grow variant="strong" numberOfLines={1}>
            {title}
          </AppText>
          <EntryStatusBadge status={entry.status} />
        </Row>
        <AppText paint="softInk" numberOfLines={1}>
          {whatItIsFor(entry)}
        </AppText>
        <Row wrap justify="space-between">
          {entry.overdue ? (
            <LateBadge dueDate={entry.dueDate} />
          ) : (
            <AppText variant="caption" paint="softInk">
              Due {day(entry.dueDate)}
            </AppText>
          )}
          <Row wrap gap={4} align="baseline" style={{ flexShrink: 1 }}>
            <Amount
              variant="heading"
              value={partly ? entry.left : entry.amount}
              struck={entry.status === 'void'}
            />
            {partly && (
              <AppText variant="caption" paint="softInk">
                left of {money(entry.amount)}
              </AppText>
            )}
          </Row>
        </Row>
      </Column>
    </Card>
  );
}
