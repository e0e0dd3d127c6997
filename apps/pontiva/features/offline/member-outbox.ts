import { dayAt } from '@pontiva/domain/calendar';
import type { Identity } from '@pontiva/queries/models';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { flashToast } from '@/lib/feedback';
import { dropCopies } from '@/lib/files/copies';
import { signedInMemberId, useIdentity, useLoginState } from '@/lib/login/state';
import { courier } from '@/lib/outbox/courier';
import { Outbox, type OutboxState } from '@/lib/outbox/outbox';
import { shelfOf } from '@/lib/outbox/shelf';
import { cacheOwnComment, cacheOwnMove } from './arrivals';
import { postAs } from './posting';

const outboxes = new Map<string, Outbox>();

export function outboxOf({ member, lab }: Identity): Outbox {
  // A reply may come after a switch of labs, when the cache is another member's.
  const stillHere = (): boolean => signedInMemberId() === member.id;
  const outbox: Outbox =
    outboxes.get(member.id) ??
    new Outbox({
      shelf: shelfOf(member.id, AsyncStorage),
      maySend: () => onlineManager.isOnline() && stillHere(),
      carry: courier({
        post: (parcel) => postAs(member.id, outbox, parcel),
        onMoved: async (order) => {
          if (stillHere()) await cacheOwnMove(order, dayAt(new Date(), lab.timeZone));
        },
        onCommented: (comment) => stillHere() && cacheOwnComment(comment),
      }),
      release: async (change) => {
        if (change.kind === 'comment' && change.photos.length > 0) await dropCopies(change.id);
      },
    });
  outboxes.set(member.id, outbox);
  return outbox;
}

/** For what a person does, which takes being signed in. */
export function ownOutbox(): Outbox {
  const { identity } = useLoginState.getState();
  if (!identity) throw new Error('Only a signed-in member has an outbox.');
  return outboxOf(identity);
}

export function useOutbox<Part>(select: (state: OutboxState) => Part): Part {
  return useStore(outboxOf(useIdentity()).store, select);
}

export function sayDeviceIsFull(topic?: string): void {
  flashToast({
    text: 'This device could not store the change. Free some space and try again.',
    failed: true,
    topic,
  });
}
