import { calendarMonth } from '@pontiva/contract/schemas/periods';
import { dayAt, daysAfter, monthsAfter } from '@pontiva/domain/calendar';
import type { ReactNode } from 'react';
import { Heading } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useUrlValues } from '@/lib/navigation';

/** Until this day of a month, a lab is most likely closing the month before. */
const closingWithinDays = 24;

/** The month in the screen's address, such as "2027-03", or else the one that is due to be closed. */
export function useUrlMonth(): [string, (month: string) => void] {
  const [{ today }, { lab }] = [useFormats(), useIdentity()];
  const [url, setUrl] = useUrlValues<'month'>();
  const asked = calendarMonth.safeParse(url.month).data;
  const [founded, recently] = [
    dayAt(new Date(lab.createdAt), lab.timeZone),
    daysAfter(today, -closingWithinDays),
  ];
  return [
    asked ?? (founded > recently ? founded : recently).slice(0, 7),
    (month) => setUrl({ month }),
  ];
}

export function MonthStepper({
  month,
  onChange,
}: {
  month: string;
  onChange: (month: string) => void;
}): ReactNode {
  const formats = useFormats();
  const step = (months: number): void => onChange(monthsAfter(`${month}-01`, months).slice(0, 7));
  return (
    <Row>
      <Heading grow aria-live="polite">
        {formats.month(`${month}-01`)}
      </Heading>
      <IconButton outlined label="Previous month" icon="chevron-back" onPress={() => step(-1)} />
      <IconButton
        outlined
        label="Next month"
        icon="chevron-forward"
        disabled={month >= formats.today.slice(0, 7)}
        onPress={() => step(1)}
      />
    </Row>
  );
}
