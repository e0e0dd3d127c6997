import type { ReactNode } from 'react';
import { AddButton } from '@/components/ui/AddButton';
import { ReadTicketButton } from '../tickets/ReadTicketButton';
import { startNewOrder } from './open-order';

/** For a page's head, where there is no top bar to offer them. */
export function OrderShortcuts(): ReactNode {
  return (
    <>
      <ReadTicketButton />
      <AddButton label="New order" onPress={startNewOrder} />
    </>
  );
}
