import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/lib/connection';
import { counted } from '@/lib/format';
import { isWaiting } from '@/lib/outbox/changes';
import { useNewRelease } from '@/lib/release';
import { useTransfers } from '../files/transfers';
import { ownOutbox, useOutbox } from './member-outbox';
import { PlainHttpHint } from './PlainHttpHint';
import { RefusedComments } from './RefusedComments';
import { Strip } from './Strip';

function ConnectionNews(): ReactNode {
  const [online, { switchOver }] = [useIsOnline(), useNewRelease()];
  const waiting =
    useOutbox(({ changes }) => changes.filter(isWaiting).length) +
    useTransfers(({ all }) => all.filter(({ state }) => state.name === 'waiting').length);
  const stuck = useOutbox(({ failedRounds }) => failedRounds > 1);

  if (!online) {
    const outlook =
      waiting > 0
        ? `${counted(waiting, 'change')} will be sent when you reconnect.`
        : 'Showing what is saved on this device.';
    return <Strip tone="caution" icon="cloud-offline-outline" text={`Offline. ${outlook}`} />;
  }
  if (stuck && waiting > 0) {
    return (
      <Strip
        tone="caution"
        icon="time-outline"
        text={`${counted(waiting, 'change')} not sent yet. Pontiva keeps trying.`}
        action={{ label: 'Try now', onPress: () => void ownOutbox().send() }}
      />
    );
  }
  if (!switchOver) return <PlainHttpHint />;
  return (
    <Strip
      tone="open"
      icon="arrow-up-circle-outline"
      text="A new version of Pontiva is ready."
      action={{ label: 'Reload', onPress: () => switchOver() }}
    />
  );
}

export function ConnectionBanner(): ReactNode {
  return (
    <View aria-live="polite">
      <ConnectionNews />
      <RefusedComments />
    </View>
  );
}
