import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useFormats } from '@/lib/format';
import { useRisk, type DatedOrder } from './use-risk';

/** The sentence behind an At risk badge, on a card or row. */
export function RiskReason({ order }: { order: DatedOrder }): ReactNode {
  const risk = useRisk(order);
  if (!risk) return null;
  return (
    <AppText variant="caption" paint="caution">
      {risk.reason}
    </AppText>
  );
}

export function RiskNotice({ order }: { order: DatedOrder }): ReactNode {
  const [risk, { weekday }] = [useRisk(order), useFormats()];
  if (!risk) return null;
  return (
    <Notice
      icon="trending-up"
      text={`Likely to be ready on ${weekday(risk.finishDate)}, after it is due. ${risk.reason}`}
    />
  );
}
