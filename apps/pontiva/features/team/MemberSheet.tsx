import * as contract from '@pontiva/contract/operations/members';
import { editMember } from '@pontiva/queries/members';
import type { ListedMember } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { FormOnOff } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { Rule } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Fact } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useIdentity } from '@/lib/login/state';
import { RoleFields } from './RoleFields';

export function MemberSheet({
  member,
  onClose,
}: {
  member: ListedMember;
  onClose: () => void;
}): ReactNode {
  const { id, displayName, role, clientId, active } = member;
  const isSelf = useIdentity().member.id === id;
  const form = useApiForm({
    schema: contract.editMember.body,
    defaultValues: { role, clientId, active },
    send: (values, changes) =>
      editMember(id, values.role === 'client' ? changes : { ...changes, clientId: undefined }),
    onDone: onClose,
  });

  if (!member.userId)
    return (
      <Sheet title="Former member" onClose={onClose}>
        <AppText>
          This person deleted their account. What they did stays on record, without their name.
        </AppText>
      </Sheet>
    );
  return (
    <SheetForm form={form} title={displayName} submitLabel="Save member" onClose={onClose}>
      <Fact label="E-mail" value={member.email} />
      {member.awaitingDeletion && (
        <Notice text="They have asked for their account to be deleted." />
      )}
      <Rule />
      <RoleFields form={form} roleName="role" clientName="clientId" />
      <Rule />
      <FormOnOff
        form={form}
        name="active"
        label="Has access"
        hint="Turning it off signs them out at once. Their past work stays."
      />
      {role === 'admin' && active && form.unsaved && (
        <Notice
          text={
            isSelf
              ? 'You will stop being an admin, and only another admin can undo that.'
              : 'The unused invites and the intake keys that they made will stop working.'
          }
        />
      )}
    </SheetForm>
  );
}
