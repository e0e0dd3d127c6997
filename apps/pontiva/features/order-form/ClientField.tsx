import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { IconButton } from '@/components/ui/Button';
import type { FieldOptions } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { Picker } from '@/components/ui/Picker';
import { textStyles } from '@/constants/tokens';
import { useIdentity } from '@/lib/login/state';
import { useTextScale } from '@/lib/text-size';
import { ClientSheet } from '../clients/ClientSheet';
import { useClientChoices, useEveryClient } from '../clients/use-client-choices';

interface ClientFieldOptions<Values extends FieldValues, Checked> extends Pick<
  FieldOptions,
  'hint' | 'disabled'
> {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
}

/** Picks the client of an order or a scan. An admin can add one on the spot. */
export function ClientField<Values extends FieldValues, Checked>({
  control,
  name,
  ...frame
}: ClientFieldOptions<Values, Checked>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [scale, isAdmin] = [useTextScale(), useIdentity().member.role === 'admin'];
  const [adding, setAdding] = useState(false);
  const [active, every] = [useClientChoices(), useClientChoices({ archivedToo: true })];
  const noneYet = useEveryClient().data?.length === 0;
  const chosenIsArchived =
    Boolean(field.value) && !active.some(({ value }) => value === field.value);
  return (
    <Row align="flex-start" wrap={false}>
      <Picker<string>
        {...frame}
        grow
        ref={field.ref}
        hint={
          frame.hint ??
          (noneYet && !isAdmin ? "The lab's admin has not added a client yet." : undefined)
        }
        label="Client"
        choices={chosenIsArchived ? every : active}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {isAdmin && (
        <IconButton
          outlined
          label="Add client"
          icon="add"
          paint="brand"
          style={{ marginTop: textStyles.label.lineHeight * scale + 4 }}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <ClientSheet onClose={() => setAdding(false)} onSaved={({ id }) => field.onChange(id)} />
      )}
    </Row>
  );
}
