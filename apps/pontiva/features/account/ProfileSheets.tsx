import * as contract from '@pontiva/contract/operations/account';
import { editOwnName, editOwnPassword } from '@pontiva/queries/account';
import type { ReactNode } from 'react';
import { boxFor } from '@/components/form/boxes';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Notice } from '@/components/ui/Notice';
import { flashToast } from '@/lib/feedback';
import { useIdentity } from '@/lib/login/state';

interface Closable {
  onClose: () => void;
}

export const othersSignedOut = (
  <Notice tone="quiet" text="Your other devices will be signed out." />
);

export function OwnNameSheet({ onClose }: Closable): ReactNode {
  const { member, lab } = useIdentity();
  const form = useApiForm({
    schema: contract.editOwnName.body,
    defaultValues: { displayName: member.displayName },
    send: (values) => editOwnName(values),
    onDone: onClose,
  });
  return (
    <SheetForm form={form} title="Change your name" submitLabel="Save name" onClose={onClose}>
      <FormText
        form={form}
        name="displayName"
        {...boxFor.name}
        autoFocus
        hint={`As people at ${lab.name} see it.`}
      />
    </SheetForm>
  );
}

export function OwnPasswordSheet({ onClose }: Closable): ReactNode {
  const form = useApiForm({
    schema: contract.editOwnPassword.body,
    defaultValues: { password: '', newPassword: '' },
    send: (values) => editOwnPassword(values),
    onDone: () => {
      onClose();
      flashToast({ text: 'Password changed.' });
    },
  });
  return (
    <SheetForm
      form={form}
      title="Change your password"
      submitLabel="Save password"
      onClose={onClose}
    >
      <FormText
        form={form}
        name="password"
        {...boxFor.password}
        autoFocus
        label="Current password"
        hint="If you forgot it, sign out and ask for a sign-in code."
      />
      <FormText form={form} name="newPassword" {...boxFor.newPassword} />
      {othersSignedOut}
    </SheetForm>
  );
}
