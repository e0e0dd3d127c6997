import * as contract from '@pontiva/contract/operations/account';
import { newcomerDraft } from '@pontiva/contract/schemas/auth';
import { joinAnotherLab } from '@pontiva/queries/account';
import { signUp, switchLab } from '@pontiva/queries/auth';
import type { InviteOffer } from '@pontiva/queries/models';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { boxFor } from '@/components/form/boxes';
import { FormText } from '@/components/form/fields';
import { useApiForm } from '@/components/form/use-api-form';
import { Button } from '@/components/ui/Button';
import { enterThrough } from '@/lib/login/actions';
import { choosesServer } from '@/lib/login/device';
import { useLoginState } from '@/lib/login/state';
import { useIsWide } from '@/lib/theme';
import { signOutOfDevice } from '../offline/sign-out';
import { EntryActions } from './EntryActions';
import { EntryPage } from './EntryPage';

interface JoinOptions {
  offer: InviteOffer;
  inviteCode: string;
}

function welcomeTo({ labName, role, clinicName }: InviteOffer): { title: string; text: string } {
  const texts = {
    admin: 'You are invited to run the lab, as an admin.',
    technician: 'You are invited as a technician.',
    client: `Send and follow work for ${clinicName}.`,
  };
  return { title: `Join ${labName}`, text: texts[role] };
}

/** In a phone's browser, hands the invite and this server's address to the installed app. */
function OpenInApp({ inviteCode }: { inviteCode: string }): ReactNode {
  const server = useLoginState((login) => login.serverUrl ?? '');
  if (useIsWide() || choosesServer) return null;
  const link = `pontiva://join?${new URLSearchParams({ code: inviteCode, server }).toString()}`;
  return (
    <Button
      kind="outlined"
      icon="phone-portrait-outline"
      label="Open in the Pontiva app"
      onPress={() => openURL(link)}
    />
  );
}

export function JoinAsNewcomer({ offer, inviteCode }: JoinOptions): ReactNode {
  const form = useApiForm({
    schema: newcomerDraft,
    defaultValues: { displayName: '', email: offer.email ?? '', password: '' },
    send: (values) => enterThrough((choice) => signUp({ ...values, inviteCode, ...choice })),
  });
  return (
    <EntryPage {...welcomeTo(offer)}>
      <FormText form={form} name="displayName" {...boxFor.name} />
      <FormText form={form} name="email" {...boxFor.email} />
      <FormText
        form={form}
        name="password"
        {...boxFor.newPassword}
        label="Password"
        hint="At least 8 characters. If you use Pontiva with another lab, enter that password."
      />
      <EntryActions form={form} label="Join the lab">
        <OpenInApp inviteCode={inviteCode} />
      </EntryActions>
    </EntryPage>
  );
}

export function JoinAsMember({ offer, inviteCode }: JoinOptions): ReactNode {
  const email = useLoginState((login) => login.identity?.account.email);
  const form = useApiForm({
    schema: contract.joinAnotherLab.body.pick({ password: true }),
    defaultValues: { password: '' },
    send: async ({ password }) => {
      const { labId } = await joinAnotherLab({ inviteCode, password });
      return enterThrough(() => switchLab({ labId }));
    },
  });
  return (
    <EntryPage {...welcomeTo(offer)}>
      <FormText
        form={form}
        name="password"
        {...boxFor.password}
        hint={`This adds the lab to your account, ${email}.`}
      />
      <EntryActions form={form} label="Join the lab" backLabel="Not now">
        <Button
          kind="outlined"
          label="Sign out and join as someone else"
          onPress={signOutOfDevice}
        />
      </EntryActions>
    </EntryPage>
  );
}
