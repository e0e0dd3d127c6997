import { lineDraft } from '@pontiva/contract/schemas/order-inputs';
import { totalOfLines } from '@pontiva/domain/pricing';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { counted, useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { usePricedLines, type PricedLine, type PricingBasis } from './use-priced-lines';

/** What the lab would have to ring up about. On a phone the shade is out of sight below the chart. */
function omissionIn({ service, teeth, shade }: PricedLine): string | undefined {
  if (service?.pricedPer === 'item') return undefined;
  if (!teeth?.length) return service?.pricedPer === 'arch' ? 'no arch yet' : 'no teeth yet';
  return service?.pricedPer === 'tooth' && !shade ? 'no shade yet' : undefined;
}

export function RunningTotal(basis: PricingBasis): ReactNode {
  const [{ money }, { role }] = [useFormats(), useIdentity().member];
  const lines = usePricedLines(basis).filter(
    ({ service, qty }) => service && lineDraft.shape.qty.safeParse(qty).success,
  );
  const priced = lines.flatMap(({ qty, unitPrice: typed, standardPrice }) => {
    const unitPrice = typed ?? standardPrice;
    return unitPrice ? { qty, unitPrice } : [];
  });
  const units = lines.reduce((sum, { qty }) => sum + qty, 0);
  const omission = lines.map(omissionIn).find(Boolean);
  const amount = priced.length === lines.length ? money(totalOfLines(priced)) : '–';
  return (
    <Column gap={0} role="status" aria-label="Total">
      <AppText variant="caption" paint="softInk">
        Total
        {omission ? <AppText variant="label" paint="caution">{` · ${omission}`}</AppText> : null}
      </AppText>
      <AppText variant="heading">{role === 'technician' ? counted(units, 'unit') : amount}</AppText>
    </Column>
  );
}
