import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useIdentity } from '@/lib/login/state';
import { useStages } from '../catalogue/use-catalogue';
import { useClientChoices } from '../clients/use-client-choices';
import { useStaffChoices } from '../team/use-staff-choices';
import { DueRangeChip } from './DueRangeChip';
import { OtherViewsChip, type OrderChipsOptions } from './OrderViewChips';

/** The filters that open a list to choose from. */
export function OrderPickerChips(options: OrderChipsOptions): ReactNode {
  const { filtering } = options;
  const { filters, change, narrowed, clear } = filtering;
  const [{ member }, stages] = [useIdentity(), useStages().data ?? []];
  const [clients, staff] = [useClientChoices({ archivedToo: true }), useStaffChoices()];
  return (
    <>
      <OtherViewsChip {...options} />
      <ChoiceChip
        label="Stage"
        choices={stages.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.stageId}
        onChange={(stageId) => change({ stageId })}
      />
      {member.role !== 'client' && (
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
      )}
      <DueRangeChip filtering={filtering} />
      {narrowed && <Button kind="plain" label="Clear" onPress={clear} />}
    </>
  );
}
