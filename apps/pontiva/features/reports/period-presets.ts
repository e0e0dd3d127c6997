import { monthCloses, monthOpens, monthsAfter, type Day } from '@pontiva/domain/calendar';
import { monthAround, thirtyDaysTo, type Period } from '@pontiva/domain/periods';

const yearAround = (day: Day): Period => ({
  from: `${day.slice(0, 4)}-01-01`,
  to: `${day.slice(0, 4)}-12-31`,
});

export const periodPresets = {
  'Last 30 days': thirtyDaysTo,
  'This month': monthAround,
  'Last month': (today) => monthAround(monthsAfter(today, -1)),
  'Last 12 months': (today) => ({
    from: monthsAfter(monthOpens(today), -11),
    to: monthCloses(today),
  }),
  'This year': yearAround,
  'Last year': (today) => yearAround(monthsAfter(today, -12)),
} satisfies Record<string, (today: Day) => Period>;

export type PeriodPreset = keyof typeof periodPresets;
