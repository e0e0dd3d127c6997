import type { ageReport } from '@pontiva/contract/schemas/reports';
import { ageingDay, byAge } from '@pontiva/domain/ageing';
import { addUp } from '@pontiva/domain/money';
import type { Period } from '@pontiva/domain/periods';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { moneySum } from '../ledger/balance-sql';
import { owedOn } from '../ledger/figures';

export async function receivablesPerAge(
  context: LabContext,
  { to }: Period,
): Promise<z.input<typeof ageReport>> {
  const agedOn = ageingDay(to, context.today);
  const owed = owedOn(context, agedOn);
  const debts = await context.db
    .select({ dueDate: owed.dueDate, amount: moneySum(owed.amount) })
    .from(owed)
    .groupBy(owed.dueDate);
  const rows = byAge(debts, agedOn);
  return { rows, total: addUp(rows.map(({ amount }) => amount)), agedOn };
}
