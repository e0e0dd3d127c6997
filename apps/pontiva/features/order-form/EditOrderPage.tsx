import { finalObstacle, obstacles } from '@pontiva/domain/order-flow';
import type { Order } from '@pontiva/queries/models';
import { editOrder, useReadOrder } from '@pontiva/queries/orders';
import { useState, type ReactNode } from 'react';
import { DrawerPage } from '@/components/page/DrawerPage';
import { Notice } from '@/components/ui/Notice';
import { Unloaded } from '@/components/ui/Placeholder';
import { useIdentity } from '@/lib/login/state';
import { goBackOr, useRecordId } from '@/lib/navigation';
import { clashingFields, EditClash } from './EditClash';
import { valuesToEdit, type CheckedOrder } from './order-values';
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

/** Only what was changed here is sent, so whatever else happened to the order meanwhile stays. */
function OrderEditor({ latest }: { latest: Order }): ReactNode {
  const [opened, setOpened] = useState(latest);
  const parent = `/orders/${latest.id}`;
  const final = finalObstacle(latest.status);
  const { lab } = useIdentity();

  // The server refuses the older version, until the person has chosen whose change stands.
  function save(changes: Partial<CheckedOrder>): Promise<Order> {
    const { version } = clashingFields(changes, opened, latest).length > 0 ? opened : latest;
    // A line that someone else has removed comes back as a new one.
    const lines = changes.lines?.map((line) => ({
      ...line,
      id: latest.lines.find(({ id }) => id === line.id)?.id,
    }));
    return editOrder(latest.id, { ...changes, lines, version });
  }

  return (
    <OrderForm
      title={`Edit #${latest.number}`}
      parent={parent}
      submitLabel="Save changes"
      initial={valuesToEdit(opened, lab)}
      edited={latest}
      notice={
        final ? (
          <Notice tone="alarm" text={obstacles[final]} />
        ) : (
          <EditClash opened={opened} latest={latest} onSettled={() => setOpened(latest)} />
        )
      }
      send={(_values, changes) => save(changes)}
      onSaved={() => goBackOr(parent)}
    />
  );
}
