import { nextNumbersDraft } from '@pontiva/contract/schemas/imports';
import { setNextNumbers, useReadNextNumbers } from '@pontiva/queries/imports';
import type { NextNumbers } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { FormNumber } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';

function NextNumbersSheet({
  next,
  onClose,
}: {
  next: NextNumbers;
  onClose: () => void;
}): ReactNode {
  const form = useApiForm({
    schema: nextNumbersDraft.required(),
    defaultValues: next,
    send: (numbers) => setNextNumbers(numbers),
    onDone: onClose,
  });
  return (
    <SheetForm form={form} title="Your own numbers" submitLabel="Save numbers" onClose={onClose}>
      <FormNumber autoFocus form={form} name="order" label="Next order number" />
      <FormNumber
        form={form}
        name="invoice"
        label="Next invoice number"
        hint="An import that brings higher numbers moves these on by itself."
      />
    </SheetForm>
  );
}

export function NextNumbersCard(): ReactNode {
  const numbers = useReadNextNumbers();
  const [editing, setEditing] = useState(false);
  return (
    <Card flush>
      <Loaded query={numbers}>
        {(next) => (
          <>
            <ItemRow
              icon="list-outline"
              title="Continue your own numbers"
              caption={`Next order #${next.order} · next invoice #${next.invoice}`}
              onPress={() => setEditing(true)}
            />
            {editing && <NextNumbersSheet next={next} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}
