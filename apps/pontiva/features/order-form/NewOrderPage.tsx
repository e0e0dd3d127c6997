import { placeOrder, useReadOrder } from '@pontiva/queries/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DrawerPage } from '@/components/page/DrawerPage';
import { Button } from '@/components/ui/Button';
import { Placeholder, Unloaded } from '@/components/ui/Placeholder';
import { flashToast } from '@/lib/feedback';
import { useIdentity } from '@/lib/login/state';
import { asRecordId, useUrlValues } from '@/lib/navigation';
import { useServices } from '../catalogue/use-catalogue';
import { switchToOrder } from '../orders/open-order';
import { blankOrder, valuesToRepeat } from './order-values';
import { OrderForm } from './OrderForm';

const frame = { title: 'New order', parent: '/orders' };

export function NewOrderPage(): ReactNode {
  const { member } = useIdentity();
  const [{ clientId, repeat = '' }] = useUrlValues<'clientId' | 'repeat'>();
  const services = useServices();
  const earlier = useReadOrder(asRecordId(repeat), { query: { enabled: repeat !== '' } });

  const inPlaceOfForm = (reason: ReactNode): ReactNode => (
    <DrawerPage {...frame}>{reason}</DrawerPage>
  );
  if (!services.data) return inPlaceOfForm(<Unloaded query={services} />);
  if (services.data.every(({ archived }) => archived)) return inPlaceOfForm(<NothingToOrder />);
  if (repeat && !earlier.data) return inPlaceOfForm(<Unloaded query={earlier} />);
  return (
    <OrderForm
      key={[clientId, repeat].join()}
      {...frame}
      submitLabel={member.role === 'client' ? 'Send to the lab' : 'Create order'}
      initial={
        earlier.data ? valuesToRepeat(earlier.data) : blankOrder(member.clientId ?? clientId)
      }
      send={(values) => placeOrder(values)}
      onSaved={(order) => {
        if (member.role === 'client') flashToast({ text: 'The lab has your order.' });
        switchToOrder(order);
      }}
    />
  );
}

function NothingToOrder(): ReactNode {
  const isAdmin = useIdentity().member.role === 'admin';
  return (
    <Placeholder
      icon="construct-outline"
      title="No services yet"
      text={
        isAdmin
          ? 'An order is made of services. Add your first, with its price and lead time.'
          : "Orders can be placed once the lab's admin has added a service."
      }
      action={
        isAdmin && <Button label="Add a service" onPress={() => router.replace('/services')} />
      }
    />
  );
}
