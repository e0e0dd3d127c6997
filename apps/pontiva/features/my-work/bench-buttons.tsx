import { afterStep } from '@pontiva/domain/order-flow';
import type { OrderSummary } from '@pontiva/queries/models';
import { useAssignOrder } from '@pontiva/queries/orders';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { flashToast } from '@/lib/feedback';
import { useIdentity } from '@/lib/login/state';
import { useStageName } from '../catalogue/use-stage-name';
import { moveTopic } from '../offline/moves';
import { ifBrief } from '../orders/order-words';
import { useIsInStep } from '../orders/order-writes';

interface FinishButtonOptions {
  order: OrderSummary;
  disabled: boolean;
  onPress: () => void;
}

/** Nothing shows for an order that can't move on, such as one on hold. */
export function FinishButton({ order, ...button }: FinishButtonOptions): ReactNode {
  const [nameOf, next] = [useStageName(), afterStep(order, { kind: 'advance' })];
  if (typeof next === 'string') return null;
  const opening = next.stageId ? `Start ${ifBrief(nameOf(next.stageId)) ?? 'work'}` : 'Mark ready';
  const label = order.stageId ? `Finish ${ifBrief(order.stageName) ?? 'this stage'}` : opening;
  return (
    <Button
      {...button}
      label={label}
      aria-label={`${label}, #${order.number}`}
      icon={order.stageId ? 'checkmark' : 'play'}
      style={{ paddingHorizontal: 8 }}
    />
  );
}

export function TakeButton({ order }: { order: OrderSummary }): ReactNode {
  const { id, number, version } = order;
  const assigneeId = useIdentity().member.id;
  const take = useAssignOrder({
    mutation: {
      onSuccess: (taken) =>
        flashToast({ text: `Order #${taken.number} is yours.`, topic: moveTopic(id) }),
    },
  });
  // It stays busy until the order has left this list.
  const asked = take.variables?.data.version === version;
  return (
    <Button
      kind="outlined"
      icon="hand-left-outline"
      label="Take"
      aria-label={`Take #${number}`}
      busy={asked && !take.isError}
      disabled={!useIsInStep(order)}
      onPress={() => take.mutate({ id, data: { version, assigneeId } })}
    />
  );
}
