import { calendarMonth } from '@pontiva/contract/schemas/periods';
import { monthOpens, monthsAfter } from '@pontiva/domain/calendar';
import { monthsOf } from '@pontiva/domain/periods';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { useFoundingDay } from '../lab/use-founding-day';
import { PeriodStatementSheet } from './PeriodStatementSheet';

const earlierMonthsListed = 5;

/** A clinic's latest statements. The open one is in the address, so that a mail can link to it. */
export function MonthlyStatements({ clientId }: { clientId: string }): ReactNode {
  const [{ today, month }, founded] = [useFormats(), useFoundingDay()];
  const [url, setUrl] = useUrlValues<'month'>();
  const opened = calendarMonth.safeParse(url.month).data;
  const months = monthsOf({ from: monthsAfter(monthOpens(today), -earlierMonthsListed), to: today })
    .filter(({ to }) => to >= founded)
    .reverse();
  return (
    <Card flush title="Statements">
      {months.map(({ from, to }) => (
        <ItemRow
          key={from}
          icon="document-text-outline"
          title={to === today ? `${month(from)} so far` : month(from)}
          onPress={() => setUrl({ month: from.slice(0, 7) })}
        />
      ))}
      {opened && (
        <PeriodStatementSheet
          clientId={clientId}
          around={`${opened}-01`}
          onClose={() => setUrl({ month: undefined })}
        />
      )}
    </Card>
  );
}
