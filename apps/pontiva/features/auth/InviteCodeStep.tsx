import { inviteCodeInput } from '@pontiva/contract/schemas/auth';
import { useState, type ReactNode } from 'react';
import { boxFor } from '@/components/form/boxes';
import { Button } from '@/components/ui/Button';
import { TextBox } from '@/components/ui/TextBox';
import { useLoginState } from '@/lib/login/state';
import { goBackOr } from '@/lib/navigation';
import { EntryPage } from './EntryPage';

interface InviteCodeOptions {
  tried: string;
  /** Why the code that was tried did not work. */
  failure: string | undefined;
  onCode: (code: string) => void;
}

export function InviteCodeStep({ tried, failure, onCode }: InviteCodeOptions): ReactNode {
  const [{ typed, error }, setField] = useState({ typed: tried, error: failure });
  const signedIn = useLoginState((login) => login.identity !== null);

  function submit(): void {
    const code = inviteCodeInput.safeParse(typed);
    if (code.success) onCode(code.data);
    else setField({ typed, error: code.error.issues[0]?.message });
  }
  return (
    <EntryPage title="Join a lab" text="Enter the eight characters that the lab gave you.">
      <TextBox
        {...boxFor.code}
        autoFocus
        value={typed}
        error={error}
        onChangeText={(text) => setField({ typed: text, error: undefined })}
        onSubmitEditing={submit}
      />
      <Button label="Continue" onPress={submit} />
      <Button
        kind="plain"
        label={signedIn ? 'Back' : 'Already joined? Sign in'}
        onPress={() => goBackOr('/')}
      />
    </EntryPage>
  );
}
