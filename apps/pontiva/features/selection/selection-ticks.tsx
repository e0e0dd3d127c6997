import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Flex';
import { TickBox } from '@/components/ui/Toggles';
import { OrderCard } from '../orders/OrderCard';
import type { OrderSelection } from './use-selection';

interface OneOfSelection {
  order: OrderSummary;
  selection: OrderSelection;
}

export function OrderTick({ order, selection }: OneOfSelection): ReactNode {
  return (
    <TickBox
      hideLabel
      label={`Select #${order.number}`}
      value={selection.has(order)}
      onChange={(ticked) => selection.set([order], ticked)}
    />
  );
}

export function EveryOrderTick({
  listed,
  selection,
}: {
  listed: OrderSummary[];
  selection: OrderSelection;
}): ReactNode {
  return (
    <TickBox
      hideLabel
      label="Select all that are listed"
      disabled={listed.length === 0}
      value={listed.length > 0 && listed.every(selection.has)}
      onChange={(ticked) => selection.set(listed, ticked)}
    />
  );
}

export function SelectableCard({ order, selection }: OneOfSelection): ReactNode {
  if (!selection.begun) return <OrderCard order={order} />;
  return (
    <Row gap={0} style={{ marginLeft: -12 }}>
      <OrderTick order={order} selection={selection} />
      <Column grow>
        <OrderCard order={order} onPress={() => selection.set([order], !selection.has(order))} />
      </Column>
    </Row>
  );
}
