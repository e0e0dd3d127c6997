import { useGetIdentity } from '@pontiva/queries/auth';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { IdentityContext, reachOf, signedInMemberId, useLoginState } from '@/lib/login/state';
import { DeletionNotice } from '../account/DeletionNotice';
import { NotificationAlerts } from '../notifications/NotificationAlerts';
import { MemberData } from '../offline/MemberData';
import { Shell } from './Shell';

/** Follows changes to the member and the lab, such as a new role or a closed date. */
function IdentityFollower(): null {
  const { data, isFetchedAfterMount } = useGetIdentity();
  useEffect(() => {
    if (data && isFetchedAfterMount && data.member.id === signedInMemberId())
      useLoginState.setState({ identity: data });
  }, [data, isFetchedAfterMount]);
  return null;
}

function ToSignIn(): ReactNode {
  const href = useUnstableGlobalHref();
  // A link or an expired login returns to its screen. Whoever follows a sign-out starts at home.
  const [params] = useState(
    href === '/' || useLoginState.getState().signOutOwed ? {} : { next: href },
  );
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}

/** Everything behind sign-in. It starts afresh for another member or role. */
export function SignedIn(): ReactNode {
  const identity = useLoginState((login) => login.identity);
  if (!identity) return <ToSignIn />;

  return (
    <IdentityContext key={reachOf(identity)} value={identity}>
      <MemberData>
        <Shell />
        <IdentityFollower />
        <NotificationAlerts />
        <DeletionNotice />
      </MemberData>
    </IdentityContext>
  );
}
