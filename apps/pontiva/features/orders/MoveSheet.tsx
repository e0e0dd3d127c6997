import { columnOf, stepInto } from '@pontiva/domain/board';
import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useStages } from '../catalogue/use-catalogue';
import { useStageName } from '../catalogue/use-stage-name';
import { useMoveOrder } from '../offline/moves';
import { statusNames } from './order-words';

/** Moves an order to any stage of its route, by tap or keyboard. */
export function MoveSheet({
  order,
  onClose,
}: {
  order: OrderSummary;
  onClose: () => void;
}): ReactNode {
  const [stages, nameOf, move] = [useStages(), useStageName(), useMoveOrder()];

  function rowFor(column: string): ReactNode {
    const [step, here] = [stepInto(order, column), column === columnOf(order)];
    return (
      <ItemRow
        key={column}
        title={nameOf(column) ?? statusNames.ready}
        caption={column === 'ready' && !step && !here ? 'Follows the last stage' : undefined}
        trailing={here && <Badge tone="working" label="Here now" />}
        onPress={
          step &&
          (() => {
            onClose();
            move(order, step);
          })
        }
      />
    );
  }

  return (
    <Sheet title={`Move #${order.number} to…`} width={400} onClose={onClose}>
      <Loaded query={stages}>
        {() => <Card flush>{[...order.route.filter(nameOf), 'ready'].map(rowFor)}</Card>}
      </Loaded>
    </Sheet>
  );
}
