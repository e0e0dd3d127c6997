import { Redirect } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useLoginState } from '@/lib/login/state';
import { useUrlValues } from '@/lib/navigation';
import { deferred } from '../shell/deferred';

const ServerChoice = deferred('ServerChoice');

/** A route for people who are not signed in. Once they are, it leads to `?next=` or to `onwards`. */
export function forStrangers(Screen: ComponentType, onwards = '/'): () => ReactNode {
  return function BeforeSignIn() {
    const [{ next = '' }] = useUrlValues<'next'>();
    const { identity, serverUrl } = useLoginState();
    // Only a path of our own may follow sign-in.
    if (identity) return <Redirect href={/^\/\w/.test(next) ? String(next) : onwards} />;
    return serverUrl ? <Screen /> : <ServerChoice />;
  };
}
