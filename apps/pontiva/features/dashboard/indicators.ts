import { daysFromTo } from '@pontiva/domain/calendar';
import { isAboveZero, noMoney, type Money } from '@pontiva/domain/money';
import { monthAround, thirtyDaysTo } from '@pontiva/domain/periods';
import type { LabOverview } from '@pontiva/queries/models';
import type { Href } from 'expo-router';
import type { Paint } from '@/constants/palette';
import { counted, type Formats } from '@/lib/format';

export interface Indicator {
  label: string;
  figure: string;
  paint?: Paint;
  note?: string | false | null;
  /** Shorter words for a phone. */
  brief?: Partial<Pick<Indicator, 'label' | 'note'>>;
  /** The change on the period before: 0.1 is a tenth more. */
  growth?: number;
  /** The list whose count or total is the figure. */
  opens: Href;
}

/** Cents show on all three figures or, where that is still exact, on none. */
function exactlyFor(overview: LabOverview, { money, roundMoney }: Formats): Formats['money'] {
  const isWhole = (amount: Money): boolean => amount.endsWith('.00');
  const { receivablesDueThisMonth, payablesDueThisMonth, revenueLast30Days } = overview;
  const allWhole = [receivablesDueThisMonth, payablesDueThisMonth, revenueLast30Days].every(
    isWhole,
  );
  return (amount) => (allWhole && isWhole(amount) ? roundMoney(amount) : money(amount));
}

export function workIndicators(overview: LabOverview): Indicator[] {
  const { today, openOrders, receivedOrders, readyOrders, overdueOrders, dueSoonOrders } = overview;
  const daysLate = daysFromTo(overview.oldestOverdueDate ?? today, today);
  return [
    {
      label: 'Open orders',
      figure: openOrders.toLocaleString(),
      note: openOrders > 0 && `${receivedOrders} received · ${readyOrders} ready`,
      brief: { label: 'Open', note: openOrders > 0 && `${readyOrders} ready` },
      opens: '/orders?open=true',
    },
    {
      label: 'Overdue',
      figure: overdueOrders.toLocaleString(),
      ...(overdueOrders > 0 && {
        paint: 'alarm',
        note: `Oldest ${counted(daysLate, 'day')}`,
        brief: { note: `Oldest ${daysLate} d` },
      }),
      opens: '/orders?overdue=true&sort=dueDate',
    },
    {
      label: 'Due in 48 h',
      figure: dueSoonOrders.toLocaleString(),
      ...(dueSoonOrders > 0 && {
        paint: 'caution',
        note: `${overview.dueTodayOrders || 'None'} today`,
      }),
      opens: '/orders?dueSoon=true&sort=dueDate',
    },
  ];
}

export function moneyIndicators(overview: LabOverview, formats: Formats): Indicator[] {
  const { today, nextPayableDate } = overview;
  const exactly = exactlyFor(overview, formats);
  const month = monthAround(today);
  const listOf = (tab: string): Href =>
    `/finance?tab=${tab}&dueFrom=${month.from}&dueTo=${month.to}`;
  // A new lab's first invoices fall due next month, and a bare zero looks as if they were lost.
  const zeroNeedsWords =
    overview.receivablesDueThisMonth === noMoney && isAboveZero(overview.revenueLast30Days);
  const pastDue = (amount: Money): string | false =>
    isAboveZero(amount) && `+\u00A0${exactly(amount)} past due`;
  return [
    {
      label: 'Receivables this month',
      figure: exactly(overview.receivablesDueThisMonth),
      note:
        pastDue(overview.receivablesFromEarlierMonths) ||
        (zeroNeedsWords && `None due in ${formats.month(today)}`),
      brief: { label: `Receivables, ${formats.month(today)}` },
      opens: listOf('receivables'),
    },
    {
      label: 'Payables this month',
      figure: exactly(overview.payablesDueThisMonth),
      note:
        pastDue(overview.payablesFromEarlierMonths) ||
        (nextPayableDate && `Next on ${formats.day(nextPayableDate)}`),
      brief: { label: `Payables, ${formats.month(today)}` },
      opens: listOf('payables'),
    },
  ];
}

export function revenueIndicator(overview: LabOverview, formats: Formats): Indicator {
  const { revenueLast30Days: last, revenuePrevious30Days: previous } = overview;
  const exactly = exactlyFor(overview, formats);
  const { from, to } = thirtyDaysTo(overview.today);
  return {
    label: 'Revenue, 30 days',
    figure: exactly(last),
    ...(isAboveZero(previous)
      ? { growth: Number(last) / Number(previous) - 1, note: 'on previous 30' }
      : {
          note: (last !== noMoney || previous !== noMoney) && `${exactly(previous)} in previous 30`,
        }),
    opens: `/reports/revenue?from=${from}&to=${to}`,
  };
}
