import type { OrderSummary } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { Heading } from '@/components/ui/AppText';
import { Placeholder, Unloaded } from '@/components/ui/Placeholder';
import { gutter, wideGutter } from '@/constants/tokens';
import { useIsWide } from '@/lib/theme';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';
import { useMoveOrder } from '../offline/moves';
import { FinishButton, TakeButton } from './bench-buttons';
import { BenchCard } from './BenchCard';
import type { BenchOrders } from './use-bench-orders';

const doubleTapMs = 500;

const nothingAssigned = (
  <Placeholder
    icon="checkmark-done-outline"
    title="Your bench is clear"
    text="An order shows here when it is assigned to you, or when you take one."
  />
);

/** Not a RecordList, which would bring FlashList into the web app's first download. */
export function BenchList({ own, free }: { own: BenchOrders; free: BenchOrders }): ReactNode {
  const [wide, move] = [useIsWide(), useMoveOrder()];
  const pulling = usePullToRefresh(() =>
    Promise.all([own.reading.refetch(), free.reading.refetch()]),
  );
  // A double tap must finish neither two stages, nor the order that slides under the thumb.
  const [tappedPlace, setTappedPlace] = useState<number>();
  const toTake = free.orders.filter(({ id }) => !own.orders.some((order) => order.id === id));

  function finishButton(order: OrderSummary, place: number): ReactNode {
    function finish(): void {
      move(order, { kind: 'advance' });
      setTappedPlace(place);
      setTimeout(() => setTappedPlace(undefined), doubleTapMs);
    }
    return <FinishButton order={order} disabled={place === tappedPlace} onPress={finish} />;
  }

  const sections = [
    {
      data: own.orders,
      actionFor: finishButton,
      above: false,
      below: own.orders.length === 0 && nothingAssigned,
    },
    {
      data: toTake,
      actionFor: (order: OrderSummary): ReactNode => <TakeButton order={order} />,
      above: toTake.length > 0 && <Heading style={{ marginVertical: 12 }}>Unassigned work</Heading>,
      below: (!free.reading.data || free.reading.hasNextPage) && <Unloaded query={free.reading} />,
    },
  ];
  return (
    <SectionList<OrderSummary, (typeof sections)[number]>
      sections={sections}
      contentContainerStyle={{ padding: wide ? wideGutter : gutter, paddingTop: 4 }}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <>{section.above}</>}
      renderSectionFooter={({ section }) => <>{section.below}</>}
      renderItem={({ item, index, section }) => (
        <View style={{ paddingBottom: 8 }}>
          <BenchCard order={item} action={section.actionFor(item, index)} />
        </View>
      )}
      {...pulling}
      onEndReached={() =>
        free.reading.hasNextPage && void free.reading.fetchNextPage?.({ cancelRefetch: false })
      }
    />
  );
}
