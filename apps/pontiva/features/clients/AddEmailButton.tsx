import { emailAddress } from '@pontiva/contract/inputs';
import { editClient } from '@pontiva/queries/clients';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { useIsWide } from '@/lib/theme';
import { clinicEmailBox } from './ClientSheet';

const emailDraft = z.object({ email: emailAddress });

function EmailSheet({ clientId, onClose }: { clientId: string; onClose: () => void }): ReactNode {
  const form = useApiForm({
    schema: emailDraft,
    defaultValues: { email: '' },
    send: (draft) => editClient(clientId, draft),
    onDone: onClose,
  });
  return (
    <SheetForm form={form} title="The clinic's e-mail" submitLabel="Save e-mail" onClose={onClose}>
      <FormText autoFocus form={form} name="email" {...clinicEmailBox} />
    </SheetForm>
  );
}

/** For a client whose statement has nowhere to go. */
export function AddEmailButton({ clientId }: { clientId: string }): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Button
        grow={!useIsWide()}
        kind="outlined"
        icon="mail-outline"
        label="Add e-mail"
        onPress={() => setAdding(true)}
      />
      {adding && <EmailSheet clientId={clientId} onClose={() => setAdding(false)} />}
    </>
  );
}
