import { signIn } from '@pontiva/queries/auth';
import type { SignInBody } from '@pontiva/queries/models';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { boxFor } from '@/components/form/boxes';
import { FormText } from '@/components/form/fields';
import { FormFailure } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row, Rule } from '@/components/ui/Flex';
import { enterThrough } from '@/lib/login/actions';
import { choosesServer } from '@/lib/login/device';
import { useLoginState } from '@/lib/login/state';
import { useUrlValues } from '@/lib/navigation';
import { useServerFacts } from '@/lib/use-server-facts';
import { deferred } from '../shell/deferred';
import { EntryPage } from './EntryPage';
import { LockedOutOffer } from './LockedOutOffer';

const ServerChoice = deferred('ServerChoice');

function WaysToStart(): ReactNode {
  const { takesNewLabs } = useServerFacts();
  return (
    <>
      <Rule />
      <AppText paint="softInk" centred>
        New to Pontiva?
      </AppText>
      <Row>
        <Button grow kind="outlined" label="Use an invite" onPress={() => router.push('/join')} />
        {takesNewLabs && (
          <Button
            grow
            kind="outlined"
            label="Create a lab"
            onPress={() => router.push('/sign-up')}
          />
        )}
      </Row>
    </>
  );
}

export function SignInPage(): ReactNode {
  const serverUrl = useLoginState((login) => login.serverUrl);
  const [{ next }] = useUrlValues<'next'>();
  const [changingServer, setChangingServer] = useState(false);
  const form = useApiForm<SignInBody, SignInBody, unknown>({
    defaultValues: { email: '', password: '' },
    send: (values) => enterThrough((choice) => signIn({ ...values, ...choice })),
  });

  const keepServer = (): void => setChangingServer(false);
  if (changingServer) return <ServerChoice onCancel={keepServer} onChosen={keepServer} />;
  return (
    <EntryPage title="Sign in to Pontiva" text="Your lab's work, from intake to paid.">
      <FormText form={form} name="email" {...boxFor.email} />
      <FormText form={form} name="password" {...boxFor.password} />
      <FormFailure form={form} />
      <LockedOutOffer refusal={form.refusal} credentials={() => form.getValues()} />
      <Button label="Sign in" busy={form.sending} onPress={form.submit} />
      <Button
        kind="plain"
        label="Forgot it? Sign in with a code"
        onPress={() =>
          router.push({
            pathname: '/sign-in-code',
            params: { email: form.getValues('email'), next },
          })
        }
      />
      <WaysToStart />
      {choosesServer && (
        <Row justify="center" gap={0}>
          <AppText variant="caption" paint="softInk" numberOfLines={1}>
            {serverUrl}
          </AppText>
          <Button kind="plain" label="Change server" onPress={() => setChangingServer(true)} />
        </Row>
      )}
    </EntryPage>
  );
}
