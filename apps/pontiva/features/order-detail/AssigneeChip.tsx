import { finalObstacle } from '@pontiva/domain/order-flow';
import type { OrderSummary } from '@pontiva/queries/models';
import { useAssignOrder } from '@pontiva/queries/orders';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { Popover } from '@/components/ui/Popover';
import { showingResult, useIsInStep } from '../orders/order-writes';
import { useStaffChoices } from '../team/use-staff-choices';

export function AssigneeChip({ order }: { order: OrderSummary }): ReactNode {
  const [staff, inStep] = [useStaffChoices(), useIsInStep(order)];
  const assign = useAssignOrder(showingResult);
  const { id, version, assigneeId, assigneeName } = order;
  if (finalObstacle(order.status))
    return assigneeName ? <Badge icon="person" label={assigneeName} /> : null;
  return (
    <Popover
      title="Assign to"
      opener={(opener) => (
        <Chip
          {...opener}
          aria-label={`Assign to: ${assigneeName ?? 'Nobody'}`}
          label={assigneeName ?? 'Assign'}
          leading={assigneeName ? <Avatar name={assigneeName} size={22} /> : null}
          endIcon="chevron-down"
          disabled={!inStep}
        />
      )}
    >
      {(close) => (
        <ChoiceList
          label="Assign to"
          choices={[...staff, { value: '', label: 'Nobody' }]}
          value={assigneeId ?? ''}
          onChange={(chosen) => {
            close();
            assign.mutate({ id, data: { version, assigneeId: chosen || null } });
          }}
        />
      )}
    </Popover>
  );
}
