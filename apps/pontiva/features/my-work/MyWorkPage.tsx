import type { OrderSummary } from '@pontiva/queries/models';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RecordList } from '@/components/ui/RecordList';
import { ItemRow } from '@/components/ui/Rows';
import { Unloaded } from '@/components/ui/Placeholder';
import { counted, dotted, useFormats } from '@/lib/format';
import { useIsWide } from '@/lib/theme';
import { useMoveOrder } from '../offline/moves';
import { ReadTicketButton } from '../tickets/ReadTicketButton';
import { FinishButton, TakeButton } from './bench-buttons';
import { BenchCard } from './BenchCard';
import { useOrdersToTake, useOwnOrders } from './use-bench-orders';

/** The heading between the member's own orders and the unassigned ones. */
const divider = 'divider';
const doubleTapMs = 500;

export function MyWorkPage(): ReactNode {
  const [own, free, move] = [useOwnOrders(), useOrdersToTake(), useMoveOrder()];
  const [{ today, fullDay }, wide] = [useFormats(), useIsWide()];
  // A double tap must finish neither two stages, nor the order that slides under the thumb.
  const [tappedPlace, setTappedPlace] = useState<number>();

  const toTake = free.orders.filter(({ id }) => !own.orders.some((order) => order.id === id));
  const anyToTake = toTake.length > 0 || !free.reading.data;
  const rows: (OrderSummary | typeof divider)[] = anyToTake
    ? [...own.orders, divider, ...toTake]
    : own.orders;

  function actionFor(order: OrderSummary): ReactNode {
    const place = own.orders.indexOf(order);
    if (place < 0) return <TakeButton order={order} />;
    function finish(): void {
      move(order, { kind: 'advance' });
      setTappedPlace(place);
      setTimeout(() => setTappedPlace(undefined), doubleTapMs);
    }
    return <FinishButton order={order} disabled={place === tappedPlace} onPress={finish} />;
  }

  function rowFor(row: OrderSummary | typeof divider): ReactElement {
    if (row !== divider) return <BenchCard order={row} action={actionFor(row)} />;
    return (
      <>
        {own.orders.length === 0 && (
          <Card flush>
            <ItemRow
              icon="checkmark-done-outline"
              title="Your bench is clear"
              caption="Take an order below, or read a ticket."
            />
          </Card>
        )}
        <Heading style={{ marginTop: 16, marginBottom: 4 }}>Unassigned work</Heading>
        {!free.reading.data && <Unloaded query={free.reading} />}
      </>
    );
  }

  return (
    <Page
      title="My work"
      subtitle={dotted(
        fullDay(today),
        own.orders.length > 0 && counted(own.orders.length, 'order'),
      )}
      scrolls={false}
      actions={!wide && <ReadTicketButton />}
    >
      <RecordList
        query={{
          ...(own.reading.data ? free.reading : own.reading),
          data: own.reading.data && rows,
          refetch: () => Promise.all([own.reading.refetch(), free.reading.refetch()]),
        }}
        keyOf={(row) => (row === divider ? row : row.id)}
        card={rowFor}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'Your bench is clear',
          text: 'Orders show here as soon as they are assigned to you, or wait for someone to take them.',
        }}
      />
    </Page>
  );
}
