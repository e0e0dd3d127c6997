import { describeServer } from '@pontiva/queries/auth';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { boxFor } from '@/components/form/boxes';
import { FormText } from '@/components/form/fields';
import { FormFailure } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { moveToServer } from '@/lib/login/actions';
import { serverAddress } from '@/lib/login/server-address';
import { useLoginState } from '@/lib/login/state';
import { EntryPage } from './EntryPage';

const serverDraft = z.object({ address: serverAddress });
const noAnswer = {
  message: 'No Pontiva server answers there. Check the address and your connection.',
};

async function moveIfItAnswers(origin: string): Promise<boolean> {
  const facts = await describeServer({ baseURL: `${origin}/api` }).catch(() => undefined);
  // Any web server may answer 200, so the body decides.
  if (facts?.sendsMail === undefined) return false;
  await moveToServer(origin);
  return true;
}

interface ServerChoiceOptions {
  /** From a link. It is only filled in: the person decides whether to trust it. */
  proposed?: string;
  onCancel?: () => void;
  onChosen?: () => void;
}

/** Asks a signed-out phone for its server's address. A browser already knows it. */
export function ServerChoice({ proposed, onCancel, onChosen }: ServerChoiceOptions): ReactNode {
  const known = useLoginState((login) => login.serverUrl);
  const form = useApiForm({
    schema: serverDraft,
    defaultValues: { address: proposed ?? known ?? '' },
    send: ({ address }) => moveIfItAnswers(address),
    onDone: (moved): void => (moved ? onChosen?.() : form.setError('address', noAnswer)),
  });
  return (
    <EntryPage
      title="Connect to your lab"
      text="Enter the address that you open Pontiva at in a browser. An invite link starts with it."
    >
      {proposed && known ? (
        <Notice
          text={`This link leads away from ${known}, the server that you used before. Connect only if you trust who sent it.`}
        />
      ) : null}
      <FormText
        form={form}
        name="address"
        {...boxFor.address}
        placeholder="lab.example.com"
        hint="Start with http:// if the address has no HTTPS."
      />
      <FormFailure form={form} />
      <Button label="Connect" busy={form.sending} onPress={form.submit} />
      {onCancel && <Button kind="plain" label="Cancel" onPress={onCancel} />}
    </EntryPage>
  );
}
