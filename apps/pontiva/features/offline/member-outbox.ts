import { dayAt } from '@pontiva/domain/calendar';
import type { Identity } from '@pontiva/queries/models';
import { sendRequest } from '@pontiva/queries/transport';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { create, useStore } from 'zustand';
import { flashToast } from '@/lib/feedback';
import { dropCopies, keptCopies } from '@/lib/files/copies';
import { sendFiles } from '@/lib/files/send';
import { signedInMemberId, useIdentity, useLoginState } from '@/lib/login/state';
import { courier, PhotosLost, type Parcel } from '@/lib/outbox/courier';
import { Outbox, type OutboxState } from '@/lib/outbox/outbox';
import { shelfOf } from '@/lib/outbox/shelf';
import { cacheOwnComment, cacheOwnMove } from './arrivals';

/** The comment whose photos are going up, and how far they are, from 0 to 1. */
export const usePhotoProgress = create<{ commentId?: string; share?: number }>(() => ({}));

const outboxes = new Map<string, Outbox>();

async function postAs<Reply>(memberId: string, parcel: Parcel): Promise<Reply> {
  const { id, path, body, photos = [] } = parcel;
  // An upload has no time limit, so a dead connection would hold the queue up for good.
  const cutOff = new AbortController();
  const stopWatching = onlineManager.subscribe(() => cutOff.abort());
  // The person may cancel the upload, or another tab may finish it first.
  const stopFollowing = outboxes.get(memberId)?.store.subscribe(({ changes }) => {
    if (photos.length > 0 && !changes.some((change) => change.id === id)) cutOff.abort();
  });
  const options = {
    headers: { 'Idempotency-Key': id },
    onBehalfOf: memberId,
    signal: cutOff.signal,
  };
  try {
    if (photos.length === 0)
      return await sendRequest({ url: path, method: 'POST', data: body }, options);
    const files = await keptCopies(id, photos);
    if (files.length === 0) throw new PhotosLost();
    return await sendFiles({
      ...options,
      path,
      field: 'photos',
      files,
      fields: Object.fromEntries(
        Object.entries(body).map(([name, value]) => [name, String(value)]),
      ),
      onProgress: (share) => usePhotoProgress.setState({ commentId: id, share }),
    });
  } finally {
    stopWatching();
    stopFollowing?.();
    usePhotoProgress.setState({ commentId: undefined });
  }
}

export function outboxOf({ member, lab }: Identity): Outbox {
  // A reply may come after a switch of labs, when the cache is another member's.
  const stillHere = (): boolean => signedInMemberId() === member.id;
  const outbox =
    outboxes.get(member.id) ??
    new Outbox({
      shelf: shelfOf(member.id, AsyncStorage),
      maySend: () => onlineManager.isOnline() && stillHere(),
      carry: courier({
        post: (parcel) => postAs(member.id, parcel),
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
