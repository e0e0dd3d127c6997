import { Button } from '@/components/ui/Button';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { ImportButton } from '../imports/ImportButton';
import { startNewOrder } from './open-order';
import type { OrderFiltering } from './use-order-filters';

export const noOrdersYet: PlaceholderOptions = {
  icon: 'file-tray-outline',
  title: 'No orders yet',
  text: 'Every order shows here, from the day it is received until it is delivered.',
  action: (
    <>
      <Button icon="add" label="Create your first order" onPress={startNewOrder} />
      <ImportButton kind="open-orders" label="Import open orders" />
    </>
  ),
};

export function noOrdersFound({
  filters,
  narrowed,
  clear,
  change,
}: OrderFiltering): PlaceholderOptions {
  if (narrowed)
    return {
      icon: 'search-outline',
      title: 'No orders match',
      text: filters.q
        ? 'Check the number or reference, or loosen the filters.'
        : 'There are none with these filters.',
      action: <Button kind="outlined" label="Clear the filters" onPress={clear} />,
    };
  return {
    icon: 'checkmark-done-outline',
    title: 'No open orders',
    text: 'Everything has been delivered or cancelled.',
    action: (
      <Button
        kind="outlined"
        label="Show all orders"
        onPress={() => change({ all: 'true', open: undefined })}
      />
    ),
  };
}
