import { calendarMonth } from '@pontiva/contract/schemas/periods';
import { daysAfter } from '@pontiva/domain/calendar';
import { useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { useFoundingDay } from '../lab/use-founding-day';

/** Until this day of a month, a lab is most likely closing the month before. */
const closingWithinDays = 24;

/** The month in the screen's address, such as "2027-03", or else the one that is due to be closed. */
export function useUrlMonth(): [string, (month: string) => void] {
  const [{ today }, founded] = [useFormats(), useFoundingDay()];
  const [url, setUrl] = useUrlValues<'month'>();
  const asked = calendarMonth.safeParse(url.month).data;
  const recently = daysAfter(today, -closingWithinDays);
  return [
    asked ?? (founded > recently ? founded : recently).slice(0, 7),
    (month) => setUrl({ month }),
  ];
}
