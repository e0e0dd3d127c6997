import { stageDraft } from '@pontiva/contract/schemas/catalogue';
import type { Stage } from '@pontiva/queries/models';
import { addStage, editStage } from '@pontiva/queries/stages';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Picker } from '@/components/ui/Picker';
import { useStaffChoices } from '../team/use-staff-choices';

interface StageSheetOptions {
  /** The stage to edit. Without one, it adds a stage. */
  stage?: Stage;
  onSaved?: (stage: Stage) => void;
  onClose: () => void;
}

export function StageSheet({ stage, onSaved, onClose }: StageSheetOptions): ReactNode {
  const staff = useStaffChoices();
  const form = useApiForm({
    schema: stageDraft,
    defaultValues: stage ?? { name: '', defaultAssigneeId: null },
    send: (values, changes) => (stage ? editStage(stage.id, changes) : addStage(values)),
    onDone: (saved) => {
      onClose();
      onSaved?.(saved);
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'defaultAssigneeId' });
  return (
    <SheetForm
      form={form}
      title={stage ? 'Edit stage' : 'New stage'}
      submitLabel="Save stage"
      onClose={onClose}
    >
      <FormText form={form} name="name" label="Stage name" autoFocus />
      <Picker
        ref={field.ref}
        label="Default assignee"
        hint="Gets each order as it arrives in this stage."
        placeholder="No longer on the staff"
        choices={[{ value: '', label: 'Nobody' }, ...staff]}
        value={field.value ?? ''}
        error={fieldState.error?.message}
        onChange={(id) => field.onChange(id || null)}
      />
    </SheetForm>
  );
}
