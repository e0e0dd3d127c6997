import { finalObstacle, obstacles } from '@pontiva/domain/order-flow';
import type { Order } from '@pontiva/queries/models';
import { editOrder, useReadOrder } from '@pontiva/queries/orders';
import { useState, type ReactNode } from 'react';
import { DrawerPage } from '@/components/page/DrawerPage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Unloaded } from '@/components/ui/Placeholder';
import { goBackOr, useRecordId } from '@/lib/navigation';
import { valuesToEdit } from './order-values';
import { OrderForm } from './OrderForm';

export function EditOrderPage(): ReactNode {
  const id = useRecordId();
  const order = useReadOrder(id, { query: { refetchOnMount: 'always' } });
  // The form starts from the server's copy, not from one that the device kept.
  if (order.data && order.isFetchedAfterMount) return <OrderEditor key={id} latest={order.data} />;
  return (
    <DrawerPage title="Edit order" parent={`/orders/${id}`}>
      <Unloaded query={order} />
    </DrawerPage>
  );
}

const detailsOf = (order: Order): string => JSON.stringify(valuesToEdit(order));

/** A move between stages in the meantime is no conflict. Someone else's edit is pointed out. */
function OrderEditor({ latest }: { latest: Order }): ReactNode {
  const [opened, setOpened] = useState(latest);
  const parent = `/orders/${latest.id}`;
  const final = finalObstacle(latest.status);
  const overtaken = detailsOf(opened) !== detailsOf(latest) && (
    <Notice
      text="Someone else has just edited this order. Saving will replace their changes."
      action={<Button kind="plain" label="Load theirs" onPress={() => setOpened(latest)} />}
    />
  );
  return (
    <OrderForm
      key={opened.version}
      title={`Edit #${latest.number}`}
      parent={parent}
      submitLabel="Save changes"
      initial={valuesToEdit(opened)}
      edited={latest}
      notice={final ? <Notice tone="alarm" text={obstacles[final]} /> : overtaken}
      send={(values) => editOrder(latest.id, { ...values, version: latest.version })}
      onSaved={() => goBackOr(parent)}
    />
  );
}
