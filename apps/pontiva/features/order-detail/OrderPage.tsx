import type { ReactNode } from 'react';
import { DrawerPage } from '@/components/page/DrawerPage';
import { Unloaded } from '@/components/ui/Placeholder';
import { useRecordId } from '@/lib/navigation';
import { isWithdrawn } from '@/lib/problems';
import { useOrderOnDevice } from '../offline/use-order-on-device';
import { OrderDrawer } from './OrderDrawer';

export function OrderPage(): ReactNode {
  const id = useRecordId();
  const reading = useOrderOnDevice(id);
  if (reading.data && !isWithdrawn(reading))
    return <OrderDrawer key={id} stored={reading.data} partial={reading.partial} />;
  return (
    <DrawerPage title="Order" parent="/orders">
      <Unloaded query={reading} />
    </DrawerPage>
  );
}
