import * as api from '@pontiva/contract/operations/rework';
import { noMoney } from '@pontiva/domain/money';
import { totalOfLines } from '@pontiva/domain/pricing';
import { chargedAt } from '@pontiva/domain/rework';
import type { OrderLine } from '@pontiva/queries/models';
import { useFormats } from '@/lib/format';

export function useChargeField(
  lines: OrderLine[],
  typed: unknown,
): { label: string; hint: string } {
  const { money } = useFormats();
  const priced = lines.map(({ qty, unitPrice = noMoney }) => ({ qty, unitPrice }));
  const percent = api.chargeRemake.body.shape.chargePercent.safeParse(typed).data;
  return {
    label: 'Charge, % of the original price',
    hint:
      percent === undefined
        ? 'From 0 to 100.'
        : `The clinic pays ${money(totalOfLines(chargedAt(priced, percent)))} of ${money(totalOfLines(priced))}.`,
  };
}
