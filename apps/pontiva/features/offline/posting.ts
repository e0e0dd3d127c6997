import { sendRequest } from '@pontiva/queries/transport';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { keptCopies } from '@/lib/files/copies';
import { sendFiles } from '@/lib/files/send';
import { PhotosLost, type Parcel } from '@/lib/outbox/courier';
import type { Outbox } from '@/lib/outbox/outbox';

/** The comment whose photos are going up, and how far they are, from 0 to 1. */
export const usePhotoProgress = create<{ commentId?: string; share?: number }>(() => ({}));

export async function postAs<Reply>(
  memberId: string,
  outbox: Outbox,
  parcel: Parcel,
): Promise<Reply> {
  const { id, path, body, photos = [] } = parcel;
  // An upload has no time limit, so a dead connection would hold the queue up for good.
  const cutOff = new AbortController();
  const stopWatching = onlineManager.subscribe(() => cutOff.abort());
  // The person may cancel the upload, or another tab may finish it first.
  const stopFollowing = outbox.store.subscribe(({ changes }) => {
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
    stopFollowing();
    usePhotoProgress.setState({ commentId: undefined });
  }
}
