import * as contract from '@pontiva/contract/operations/auth';
import { signIn } from '@pontiva/queries/auth';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { FormText } from '@/components/form/fields';
import { FormFailure } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { enterThrough } from '@/lib/login/actions';
import { useLoginState } from '@/lib/login/state';
import { useUrlValues } from '@/lib/navigation';
import { EntryPage } from './EntryPage';

export function SignInPage(): ReactNode {
  const [{ next = '/' }] = useUrlValues<'next'>();
  const signedIn = useLoginState((login) => login.identity !== null);
  const form = useApiForm({
    schema: contract.signIn.body,
    defaultValues: { email: '', password: '' },
    send: (values) => enterThrough((choice) => signIn({ ...values, ...choice })),
  });

  // Only a path of our own may follow sign-in.
  if (signedIn) return <Redirect href={/^\/\w/.test(next) ? next : '/'} />;
  return (
    <EntryPage title="Sign in to Pontiva" text="Your lab's work, from intake to paid.">
      <FormText
        form={form}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <FormText
        form={form}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
      />
      <FormFailure form={form} />
      <Button label="Sign in" busy={form.sending} onPress={form.submit} />
    </EntryPage>
  );
}
