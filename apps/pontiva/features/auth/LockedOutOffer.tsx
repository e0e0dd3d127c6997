import { regretDays } from '@pontiva/domain/accounts';
import { useRequestDeletionLockedOut } from '@pontiva/queries/account';
import { signIn } from '@pontiva/queries/auth';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { askFirst, flashToast } from '@/lib/feedback';
import { enterThrough } from '@/lib/login/actions';

interface LockedOutOptions {
  refusal: string | undefined;
  credentials: () => { email: string; password: string };
}

/** What a person can still do when their password is right and no lab lets them in. */
export function LockedOutOffer({ refusal, credentials }: LockedOutOptions): ReactNode {
  const reopening = useMutation({
    mutationFn: () =>
      enterThrough((choice) => signIn({ ...credentials(), ...choice, reopenLab: true })),
  });
  const deletion = useRequestDeletionLockedOut({
    mutation: { onSuccess: () => flashToast({ text: 'Your account will be erased.' }) },
  });

  async function askToDelete(): Promise<void> {
    const agreed = await askFirst({
      title: 'Delete your account?',
      text: `After ${regretDays} days your name and e-mail are erased. The lab keeps its records, without them.`,
      yes: 'Delete',
      destructive: true,
    });
    if (agreed) deletion.mutate({ data: credentials() });
  }

  if (refusal !== 'lab_can_reopen' && refusal !== 'no_lab') return null;
  return (
    <Row wrap>
      {refusal === 'lab_can_reopen' && (
        <Button
          grow
          kind="outlined"
          label="Reopen the lab"
          busy={reopening.isPending}
          onPress={() => reopening.mutate()}
        />
      )}
      <Button
        grow
        kind="danger"
        label="Delete my account"
        busy={deletion.isPending}
        onPress={askToDelete}
      />
    </Row>
  );
}
