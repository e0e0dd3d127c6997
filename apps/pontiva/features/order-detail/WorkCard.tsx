import { times } from '@pontiva/domain/money';
import type { Order, OrderLine } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row, Rule } from '@/components/ui/Flex';
import type { Tone } from '@/constants/palette';
import { corner } from '@/constants/tokens';
import { dotted, useFormats } from '@/lib/format';
import { useIsPhone, useIsWide, usePalette } from '@/lib/theme';
import { lineInWords, lineParticulars } from '../orders/order-words';
import { FdiChart } from '../teeth/FdiChart';
import { OrderBadges } from './OrderBadges';

function WorkLine({ line }: { line: OrderLine }): ReactNode {
  const { money } = useFormats();
  const { qty, unitPrice } = line;
  const particulars = dotted(
    lineParticulars(line),
    qty > 1 && unitPrice && `${money(unitPrice)} each`,
  );
  return (
    <Column gap={0}>
      <Row gap={12} align="flex-start">
        <AppText grow variant="strong">
          {lineInWords(line)}
        </AppText>
        {unitPrice ? <AppText numeric>{money(times(unitPrice, qty))}</AppText> : null}
      </Row>
      {particulars ? <AppText paint="softInk">{particulars}</AppText> : null}
    </Column>
  );
}

function Instruction({
  label,
  text,
  tone,
}: {
  label: string;
  text: string | null;
  tone: Tone;
}): ReactNode {
  const backgroundColor = usePalette()[`${tone}Wash`];
  if (!text) return null;
  return (
    <Column gap={2} style={{ backgroundColor, borderRadius: corner.field, padding: 12 }}>
      <AppText variant="label" paint={tone}>
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Column>
  );
}

/** What is to be made. On a phone the chart is folded away, to keep the stages in view. */
export function WorkCard({ order }: { order: Order }): ReactNode {
  const [wide, twoColumns, { money, weekday }] = [useIsWide(), !useIsPhone(), useFormats()];
  const [unfolded, setUnfolded] = useState(false);
  const teeth = order.lines.flatMap((line) => line.teeth);
  const chartToggle = !twoColumns && teeth.length > 0 && (
    <Button
      kind="plain"
      label="Tooth chart"
      aria-expanded={unfolded}
      endIcon={unfolded ? 'chevron-up' : 'chevron-down'}
      onPress={() => setUnfolded(!unfolded)}
    />
  );
  return (
    <Card title="Work" action={chartToggle}>
      {!wide && (
        <Row wrap>
          <OrderBadges order={order} />
          <AppText variant="caption" paint="softInk">
            Due {weekday(order.dueDate)}
          </AppText>
        </Row>
      )}
      {teeth.length > 0 && (twoColumns || unfolded) && <FdiChart teeth={teeth} />}
      {order.lines.map((line) => (
        <WorkLine key={line.id} line={line} />
      ))}
      {order.units === 0 && <AppText paint="softInk">No services yet.</AppText>}
      {order.total !== undefined && order.units > 0 && (
        <>
          <Rule />
          <Row justify="space-between">
            <AppText variant="strong">Total</AppText>
            <AppText variant="strong" numeric>
              {money(order.total)}
            </AppText>
          </Row>
        </>
      )}
      <Instruction label="Notes" text={order.notes} tone="caution" />
      <Instruction label="Standing preferences" text={order.clientPreferences} tone="quiet" />
    </Card>
  );
}
