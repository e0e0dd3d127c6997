import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Picker } from '@/components/ui/Picker';
import { ClientSheet } from '../clients/ClientSheet';
import { useClientChoices } from '../clients/use-client-choices';

interface ScanClientFieldOptions<Values extends FieldValues, Checked> {
  control: Control<Values, unknown, Checked>;
  name: FieldPath<Values>;
}

/** Picks a scan's client, or adds one on the spot. */
export function ScanClientField<Values extends FieldValues, Checked>(
  bound: ScanClientFieldOptions<Values, Checked>,
): ReactNode {
  const { field, fieldState } = useController(bound);
  const [adding, setAdding] = useState(false);
  return (
    <Column gap={0}>
      <Picker<string>
        label="Client"
        choices={useClientChoices()}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Row>
        <Button kind="plain" icon="add" label="New client" onPress={() => setAdding(true)} />
      </Row>
      {adding && (
        <ClientSheet onSaved={({ id }) => field.onChange(id)} onClose={() => setAdding(false)} />
      )}
    </Column>
  );
}
