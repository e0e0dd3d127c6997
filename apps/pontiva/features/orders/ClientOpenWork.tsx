import { useListOrders } from '@pontiva/queries/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { dotted } from '@/lib/format';
import { DueBadge } from './DueBadge';
import { openOrder } from './open-order';
import { orderTitle, statusNames, workInWords } from './order-words';

/** A client's most urgent open orders, for that client's page. */
export function ClientOpenWork({ clientId }: { clientId: string }): ReactNode {
  const work = useListOrders({ clientId, open: true, sort: 'dueDate', limit: 6 });
  const showList = (all?: 'true'): void =>
    router.push({ pathname: '/orders', params: { clientId, all } });
  return (
    <Card
      flush
      title="Open work"
      action={<Button kind="plain" label="All orders" onPress={() => showList('true')} />}
    >
      <Loaded query={work}>
        {({ items, nextCursor }) => (
          <>
            {items.map((order) => (
              <ItemRow
                key={order.id}
                title={orderTitle(order)}
                caption={dotted(
                  workInWords(order),
                  order.status === 'in_production' ? order.stageName : statusNames[order.status],
                )}
                trailing={<DueBadge order={order} />}
                onPress={() => openOrder(order)}
              />
            ))}
            {nextCursor !== null && <ItemRow title="More open orders" onPress={() => showList()} />}
            {items.length === 0 && (
              <ItemRow title="Nothing in the lab" caption="This client has no open orders." />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
