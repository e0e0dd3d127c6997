import { limits } from '@pontiva/contract/limits';
import { useListRoundStopsInfinite } from '@pontiva/queries/deliveries';
import type { OrderSummary } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { RecordList } from '@/components/ui/RecordList';
import { paged } from '@/lib/cache/paging';
import { itemsIn } from '@/lib/cache/reads';
import { counted } from '@/lib/format';
import { useIsPhone } from '@/lib/theme';
import { useJointActions } from '../selection/use-joint-actions';
import { StopButtons } from './StopButtons';
import { StopCard } from './StopCard';

export function RoundPage(): ReactNode {
  const [phone, actions] = [useIsPhone(), useJointActions()];
  const round = useListRoundStopsInfinite({}, paged);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const isGoing = ({ id, needsCharge }: OrderSummary): boolean => ticks[id] ?? !needsCharge;
  const setGoing = ({ id }: OrderSummary, going: boolean): void =>
    setTicks((others) => ({ ...others, [id]: going }));

  const wholeRound = round.hasNextPage ? [] : itemsIn(round.data);
  const ready = wholeRound.reduce((sum, { readyOrders }) => sum + readyOrders, 0);
  const forEveryStop = wholeRound.length > 1 && ready <= limits.ordersAtOnce && (
    <StopButtons
      orders={wholeRound.flatMap(({ orders }) => orders).filter(isGoing)}
      actions={actions}
    />
  );

  return (
    <Page
      title="Deliveries"
      subtitle={
        ready > 0
          ? `${counted(ready, 'order')} ready for ${counted(wholeRound.length, 'clinic')}`
          : 'Ready orders, by clinic'
      }
      scrolls={false}
      actions={!phone && forEveryStop}
    >
      <RecordList
        query={round}
        keyOf={({ clientId }) => clientId}
        header={phone && forEveryStop}
        card={(stop) => <StopCard {...{ stop, isGoing, setGoing, actions }} />}
        empty={{
          icon: 'car-outline',
          title: 'Nothing to deliver',
          text: 'An order shows here, under its clinic, as soon as it leaves its last stage.',
        }}
      />
      {actions.sheet}
    </Page>
  );
}
