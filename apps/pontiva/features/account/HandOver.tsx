import { reference } from '@pontiva/contract/inputs';
import { editMember } from '@pontiva/queries/members';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormPicker } from '@/components/form/fields';
import { FormFailure } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { flashToast } from '@/lib/feedback';
import { useIdentity } from '@/lib/login/state';
import { useIsWide } from '@/lib/theme';
import { useStaffChoices } from '../team/use-staff-choices';

const heirChoice = z.object({ memberId: reference('Choose a member.') });

export function HandOver(): ReactNode {
  const [{ member }, wide] = [useIdentity(), useIsWide()];
  const heirs = useStaffChoices().filter(({ value }) => value !== member.id);
  const form = useApiForm({
    schema: heirChoice,
    defaultValues: { memberId: '' },
    send: ({ memberId }) => editMember(memberId, { role: 'admin' }),
    onDone: ({ displayName, awaitingDeletion }) =>
      flashToast({
        text: `${displayName} is ${awaitingDeletion ? 'leaving too, so choose someone else' : 'now an admin'}.`,
      }),
  });
  if (heirs.length === 0)
    return (
      <Notice
        tone="quiet"
        text="The lab has no other staff yet."
        action={
          <Button
            kind="plain"
            label="Invite someone"
            onPress={() => router.push('/team?add=true')}
          />
        }
      />
    );
  return (
    <>
      <FormPicker form={form} name="memberId" label="New admin" choices={heirs} />
      <FormFailure form={form} />
      <Row>
        <Button grow={!wide} label="Hand the lab over" busy={form.sending} onPress={form.submit} />
      </Row>
    </>
  );
}
