import type { AccountSums, MonthEnd } from '@pontiva/contract/schemas/statements';
import { addUp, type Money } from '@pontiva/domain/money';
import type { Period } from '@pontiva/domain/periods';
import { statedPeriod } from '@pontiva/domain/statements';
import type { LabContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { clientAccounts, type ClientAccount } from './accounts';

export function periodOfMonth({ today }: LabContext, month: string): Period {
  const period = statedPeriod(month, today);
  if (period.from > today) throw refuse.field('month', 'That month has not begun.');
  return period;
}

function monthEndRow({ client, quiet, ...sums }: ClientAccount): MonthEnd['rows'][number] {
  const { id: clientId, clinicName: clientName, email } = client;
  return {
    clientId,
    clientName,
    email,
    ...sums,
    skipped: quiet ? 'nothing_to_state' : email ? null : 'no_address',
  };
}

export async function monthEndOf(context: LabContext, month: string): Promise<MonthEnd> {
  const period = periodOfMonth(context, month);
  const accounts = await clientAccounts(context, period);
  const totalOf = (figure: keyof AccountSums): Money =>
    addUp(accounts.map((account) => account[figure]));
  return {
    ...period,
    mailIsSetUp: Boolean(context.runtime.mailer),
    totals: {
      opening: totalOf('opening'),
      invoiced: totalOf('invoiced'),
      settled: totalOf('settled'),
      closing: totalOf('closing'),
    },
    rows: accounts.filter(({ client, quiet }) => !(quiet && client.archived)).map(monthEndRow),
  };
}
