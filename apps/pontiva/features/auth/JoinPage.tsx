import { lookUpInvite } from '@pontiva/queries/auth';
import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Unloaded } from '@/components/ui/Placeholder';
import { choosesServer } from '@/lib/login/device';
import { serverAddress } from '@/lib/login/server-address';
import { useLoginState } from '@/lib/login/state';
import { useUrlValues } from '@/lib/navigation';
import { explain } from '@/lib/problems';
import { signOutOfDevice } from '../offline/sign-out';
import { EntryPage } from './EntryPage';
import { InviteCodeStep } from './InviteCodeStep';
import { JoinAsMember, JoinAsNewcomer } from './JoinForms';
import { ServerChoice } from './ServerChoice';

// The lab's screens may be waiting underneath, and a redirect would mount a second set.
const goHome = (): void => router.dismissTo('/');

function Homewards(): null {
  useFocusEffect(goHome);
  return null;
}

function OtherServerWarning({ server }: { server: string }): ReactNode {
  return (
    <EntryPage
      title="This invite is for another server"
      text={`It leads to ${server}. A phone uses one server at a time, so you would sign out here first.`}
    >
      <Button label="Stay signed in" onPress={goHome} />
      <Button kind="outlined" label="Sign out" onPress={signOutOfDevice} />
    </EntryPage>
  );
}

function Joining({ signedIn }: { signedIn: boolean }): ReactNode {
  const [{ code: inviteCode = '' }, setUrlValues] = useUrlValues<'code'>();
  const lookUp = useQuery({
    queryKey: ['/auth/invite-offer', inviteCode],
    queryFn: () => lookUpInvite({ inviteCode }),
    // Wrong codes count against a limit, so nothing asks again by itself.
    enabled: ({ state }) => inviteCode !== '' && state.status === 'pending',
    networkMode: 'always',
    gcTime: 0,
    meta: { fleeting: true },
  });
  const { data: offer, error } = lookUp;

  if (offer)
    return signedIn ? (
      <JoinAsMember {...{ offer, inviteCode }} />
    ) : (
      <JoinAsNewcomer {...{ offer, inviteCode }} />
    );
  if (lookUp.isFetching)
    return (
      <EntryPage title="Join a lab" text="Checking your invite.">
        <Unloaded query={lookUp} />
      </EntryPage>
    );
  return (
    <InviteCodeStep
      tried={inviteCode}
      failure={error ? explain(error) : undefined}
      onCode={(code) => (code === inviteCode ? void lookUp.refetch() : setUrlValues({ code }))}
    />
  );
}

/** Where an invite link leads. On a phone the link also names its server. */
export function JoinPage(): ReactNode {
  const [{ server }] = useUrlValues<'server'>();
  const { identity, serverUrl } = useLoginState();
  const [memberAtFirst] = useState(identity?.member.id);
  const proposed = choosesServer ? serverAddress.safeParse(server).data : undefined;

  if (identity && identity.member.id !== memberAtFirst) return <Homewards />;
  if (proposed && proposed !== serverUrl)
    return identity ? (
      <OtherServerWarning server={proposed} />
    ) : (
      <ServerChoice key={proposed} proposed={proposed} onCancel={goHome} />
    );
  return serverUrl ? <Joining signedIn={identity !== null} /> : <ServerChoice />;
}
