import type { labDraft } from '@pontiva/contract/schemas/lab';
import type { z } from 'zod';

const likelyCurrencies: [zones: RegExp, currency: string][] = [
  [/London/, 'GBP'],
  [/Zurich/, 'CHF'],
  [/^Europe/, 'EUR'],
  [/Sao_Paulo|Bahia$|Fortaleza|Recife|Manaus|Belem/, 'BRL'],
  [/Toronto|Vancouver|Edmonton|Winnipeg|Halifax/, 'CAD'],
  [/^Australia/, 'AUD'],
  [/Auckland/, 'NZD'],
];

/** What a new lab is offered, judged from this device's time zone. */
export function labDefaults(): z.input<typeof labDraft> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const currency = likelyCurrencies.find(([zones]) => zones.test(timeZone))?.[1] ?? 'USD';
  return { name: '', currency, timeZone, workingDays: [1, 2, 3, 4, 5] };
}
