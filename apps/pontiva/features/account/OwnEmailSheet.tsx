import * as contract from '@pontiva/contract/operations/account';
import { askForEmailCode, editOwnEmail } from '@pontiva/queries/account';
import type { AskForEmailCodeBody } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { boxFor } from '@/components/form/boxes';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { flashToast } from '@/lib/feedback';
import { useServerFacts } from '@/lib/use-server-facts';
import { othersSignedOut } from './ProfileSheets';

interface CodeSheetOptions {
  change: AskForEmailCodeBody;
  onChanged: () => void;
  onBack: () => void;
}

function CodeSheet({ change, onChanged, onBack }: CodeSheetOptions): ReactNode {
  const form = useApiForm({
    schema: contract.editOwnEmail.body.required(),
    defaultValues: { ...change, code: '' },
    send: (values) => editOwnEmail(values),
    onDone: onChanged,
  });
  return (
    <SheetForm
      form={form}
      title="Confirm your new e-mail"
      submitLabel="Save e-mail"
      leaveLabel="Back"
      onClose={onBack}
    >
      <AppText>
        We mailed a code to {change.email}. If that is misspelt, close this to correct it.
      </AppText>
      <FormText form={form} name="code" {...boxFor.code} autoFocus label="Code" />
    </SheetForm>
  );
}

/** Where the server has mail, a code proves the new address, so that a misspelt one locks nobody out. */
export function OwnEmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { sendsMail } = useServerFacts();
  const [unconfirmed, setUnconfirmed] = useState<AskForEmailCodeBody>();

  function finish(): void {
    onClose();
    flashToast({ text: 'E-mail changed.' });
  }

  const form = useApiForm({
    schema: contract.askForEmailCode.body,
    defaultValues: { email: '', password: '' },
    send: (change) => (sendsMail ? askForEmailCode : editOwnEmail)(change).then(() => change),
    onDone: sendsMail ? setUnconfirmed : finish,
  });
  if (unconfirmed)
    return (
      <CodeSheet change={unconfirmed} onChanged={finish} onBack={() => setUnconfirmed(undefined)} />
    );
  return (
    <SheetForm
      form={form}
      title="Change your e-mail"
      submitLabel={sendsMail ? 'Mail me a code' : 'Save e-mail'}
      onClose={onClose}
    >
      <FormText
        form={form}
        name="email"
        {...boxFor.email}
        autoFocus
        label="New e-mail"
        hint="You will sign in with it, so check the spelling."
      />
      <FormText form={form} name="password" {...boxFor.password} />
      {othersSignedOut}
    </SheetForm>
  );
}
