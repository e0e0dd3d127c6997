import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DrawerPage } from '@/components/page/DrawerPage';
import { isWithdrawn, Unloaded } from '@/components/ui/Placeholder';
import { useOrderOnDevice } from '../offline/use-order-on-device';
import { OrderDrawer } from './OrderDrawer';

export function OrderPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const reading = useOrderOnDevice(id);
  if (reading.data && !isWithdrawn(reading))
    return <OrderDrawer key={id} stored={reading.data} partial={reading.partial} />;
  return (
    <DrawerPage title="Order" parent="/orders">
      <Unloaded query={reading} />
    </DrawerPage>
  );
}
