import * as contract from '@pontiva/contract/operations/auth';
import { signInCodeMinutes } from '@pontiva/domain/accounts';
import { askForSignInCode, signInWithCode } from '@pontiva/queries/auth';
import { useState, type ReactNode } from 'react';
import { boxFor } from '@/components/form/boxes';
import { FormText } from '@/components/form/fields';
import { useApiForm } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { enterThrough } from '@/lib/login/actions';
import { useUrlValues } from '@/lib/navigation';
import { useServerFacts } from '@/lib/use-server-facts';
import { EntryActions } from './EntryActions';
import { EntryPage } from './EntryPage';

interface CodeStepOptions {
  email: string;
  text: string;
  onAskAgain?: () => void;
}

function CodeStep({ email, text, onAskAgain }: CodeStepOptions): ReactNode {
  const form = useApiForm({
    schema: contract.signInWithCode.body,
    defaultValues: { email, code: '', newPassword: '' },
    send: (values) => enterThrough((choice) => signInWithCode({ ...values, ...choice })),
  });
  return (
    <EntryPage title="Enter your code" text={text}>
      <FormText form={form} name="email" {...boxFor.email} />
      <FormText
        form={form}
        name="code"
        {...boxFor.code}
        label="Sign-in code"
        autoFocus={email !== ''}
      />
      <FormText
        form={form}
        name="newPassword"
        {...boxFor.newPassword}
        hint="Leave it empty to keep your password. A new one signs out your other devices."
      />
      <EntryActions form={form} label="Sign in">
        {onAskAgain && <Button kind="outlined" label="Ask for a new code" onPress={onAskAgain} />}
      </EntryActions>
    </EntryPage>
  );
}

export function SignInCodePage(): ReactNode {
  const { sendsMail } = useServerFacts();
  const [{ email: typedBefore = '' }] = useUrlValues<'email'>();
  const [whereCodeIs, setWhereCodeIs] = useState<string>();
  const form = useApiForm({
    schema: contract.askForSignInCode.body,
    defaultValues: { email: typedBefore },
    send: (values) => askForSignInCode(values),
    onDone: () =>
      setWhereCodeIs(
        `If that address has an account, a code is on its way. It works for ${signInCodeMinutes} minutes.`,
      ),
  });
  const email = form.getValues('email');

  if (!sendsMail)
    return (
      <CodeStep
        email={email}
        text="Mail is not set up on this server. Whoever runs it can issue a sign-in code for you."
      />
    );
  if (whereCodeIs)
    return (
      <CodeStep email={email} text={whereCodeIs} onAskAgain={() => setWhereCodeIs(undefined)} />
    );
  return (
    <EntryPage
      title="Sign in with a code"
      text="We mail you a code. With it you can also set a new password."
    >
      <FormText form={form} name="email" {...boxFor.email} />
      <EntryActions form={form} label="Mail me a code">
        <Button
          kind="outlined"
          label="I already have a code"
          onPress={() => setWhereCodeIs('Use the latest one that you were given.')}
        />
      </EntryActions>
    </EntryPage>
  );
}
