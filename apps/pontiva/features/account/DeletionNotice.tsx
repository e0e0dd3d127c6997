import { useKeepAccount } from '@pontiva/queries/account';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { flashToast } from '@/lib/feedback';
import { useIdentity } from '@/lib/login/state';
import { clearDevice } from '../offline/sign-out';
import { useErasureDay } from './use-erasure-day';

/** Greets a person who signs in while their account awaits deletion. */
export function DeletionNotice(): ReactNode {
  const { deletionRequestedAt } = useIdentity().account;
  const erasureDay = useErasureDay(deletionRequestedAt);
  const keeping = useKeepAccount({
    mutation: { onSuccess: () => flashToast({ text: 'Your account stays.' }) },
  });
  if (!deletionRequestedAt) return null;
  return (
    <Sheet
      title="Keep your account?"
      onClose={clearDevice}
      footer={
        <>
          <Button grow kind="outlined" label="Sign out" onPress={clearDevice} />
          <Button
            grow
            label="Keep my account"
            busy={keeping.isPending}
            onPress={() => keeping.mutate()}
          />
        </>
      }
    >
      <AppText>
        You asked for it to be deleted. Unless you keep it, it will be erased on {erasureDay}.
      </AppText>
    </Sheet>
  );
}
