import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useIdentity } from '@/lib/login/state';
import { useStages } from '../catalogue/use-catalogue';
import { useClientChoices } from '../clients/use-client-choices';
import { useStaffChoices } from '../team/use-staff-choices';
import { DueRangeChip } from './DueRangeChip';
import { OrderViewChips, OtherStatusChip, type OrderChipsOptions } from './OrderViewChips';
import type { OrderFiltering } from './use-order-filters';

function PeopleChips({ filtering: { filters, change } }: { filtering: OrderFiltering }): ReactNode {
  const [clients, staff] = [useClientChoices({ archivedToo: true }), useStaffChoices()];
  return (
    <>
      <ChoiceChip
        label="Client"
        choices={clients}
        value={filters.clientId}
        onChange={(clientId) => change({ clientId })}
      />
      <ChoiceChip
        label="Assignee"
        choices={[{ value: 'none', label: 'Unassigned' }, ...staff]}
        value={filters.assigneeId}
        onChange={(assigneeId) => change({ assigneeId })}
      />
    </>
  );
}

/** The filters that the list and the board share. */
export function OrderFilterChips(options: OrderChipsOptions): ReactNode {
  const { filtering, withoutStatuses } = options;
  const { filters, change, narrowed, clear } = filtering;
  const [{ member }, stages] = [useIdentity(), useStages().data ?? []];
  const [isStaff, mine] = [member.role !== 'client', filters.assigneeId === member.id];
  return (
    <ChipStrip>
      <OrderViewChips {...options} />
      {isStaff && (
        <Chip
          label="Mine"
          chosen={mine}
          onPress={() => change({ assigneeId: mine ? undefined : member.id })}
        />
      )}
      {!withoutStatuses && <OtherStatusChip filtering={filtering} />}
      <ChoiceChip
        label="Stage"
        choices={stages.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.stageId}
        onChange={(stageId) => change({ stageId })}
      />
      {isStaff && <PeopleChips filtering={filtering} />}
      <DueRangeChip range={filters} onChange={change} />
      {narrowed && <Button kind="plain" label="Clear" onPress={clear} />}
    </ChipStrip>
  );
}
