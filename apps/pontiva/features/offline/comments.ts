import { useQueries } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '@/lib/connection';
import { dropCopies, keepCopies, keptCopies } from '@/lib/files/copies';
import { factsOf, type LocalFile } from '@/lib/files/local-file';
import { randomKey } from '@/lib/requests';
import { ownOutbox, sayDeviceIsFull, useOutbox } from './member-outbox';
import { usePhotoProgress } from './posting';

interface CommentWords {
  text: string;
  internal: boolean;
  photos: LocalFile[];
}

export interface UnsentComment extends CommentWords {
  /** The comment's `draftId`, once the server has it. */
  key: string;
  queuedAt: string;
  state: 'sending' | 'queued' | 'refused';
  refusal?: string;
  /** From 0 to 1, while its photos go up. */
  progress?: number;
}

/** False, after a toast, if the device could not store the comment. */
export async function queueComment({
  photos,
  ...comment
}: CommentWords & { orderId: string; orderNumber: number }): Promise<boolean> {
  const [id, outbox] = [randomKey(), ownOutbox()];
  try {
    if (photos.length > 0) await keepCopies(id, photos);
    await outbox.add({ ...comment, kind: 'comment', id, photos: photos.map(factsOf) });
    return true;
  } catch {
    sayDeviceIsFull();
    await dropCopies(id).catch(() => undefined);
    return false;
  }
}

export const discardComment = (key: string): Promise<void> =>
  ownOutbox().discard(({ id }) => id === key);

/** The member's comments on the order that the server doesn't have yet, the oldest first. */
export function useQueuedComments(orderId: string): UnsentComment[] {
  const comments = useOutbox(
    useShallow(({ changes }) =>
      changes
        .filter((change) => change.kind === 'comment')
        .filter((one) => one.orderId === orderId),
    ),
  );
  const photos = useQueries({
    queries: comments.map((comment) => ({
      queryKey: ['queued photos', comment.id],
      queryFn: () => keptCopies(comment.id, comment.photos),
      enabled: comment.photos.length > 0,
      networkMode: 'always' as const,
      staleTime: 'static' as const,
      gcTime: 0,
      meta: { fleeting: true },
    })),
  });
  const [online, failing, upload] = [
    useIsOnline(),
    useOutbox(({ failedRounds }) => failedRounds > 0),
    usePhotoProgress(),
  ];
  const whileWaiting = online && !failing ? 'sending' : 'queued';
  return comments.map(({ id, text, internal, queuedAt, refusal }, place) => ({
    key: id,
    text,
    internal,
    refusal,
    photos: photos[place]?.data ?? [],
    queuedAt: new Date(queuedAt).toISOString(),
    state: refusal ? 'refused' : whileWaiting,
    progress: upload.commentId === id ? upload.share : undefined,
  }));
}
