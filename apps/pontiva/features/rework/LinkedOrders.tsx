import type { LinkedOrder, Order } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { dotted } from '@/lib/format';
import { switchToOrder } from '../orders/open-order';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { faultNames } from './words';

const links = {
  split: { icon: 'git-branch-outline', toOriginal: 'Split from', toNewer: 'Split into' },
  remake: { icon: 'refresh-outline', toOriginal: 'Remake of', toNewer: 'Remade as' },
} as const satisfies Record<LinkedOrder['link'], object>;

function remakeInWords({ remakeReason, remakeFault, chargePercent }: Order): string {
  return dotted(
    remakeReason,
    remakeFault && `Fault: ${faultNames[remakeFault].toLowerCase()}`,
    chargePercent
      ? `Charged at ${chargePercent.toLocaleString()}%`
      : chargePercent === 0 && 'No charge',
  );
}

export function LinkedOrders({ order }: { order: Order }): ReactNode {
  if (order.linkedOrders.length === 0) return null;
  return (
    <Card flush>
      {order.linkedOrders.map((linked) => {
        const { icon, toOriginal, toNewer } = links[linked.link];
        return (
          <ItemRow
            key={linked.id}
            icon={icon}
            title={`${linked.isOriginal ? toOriginal : toNewer} #${linked.number}`}
            caption={linked.isOriginal ? remakeInWords(order) : undefined}
            trailing={<OrderStatusBadge order={linked} />}
            onPress={() => switchToOrder(linked)}
          />
        );
      })}
    </Card>
  );
}
