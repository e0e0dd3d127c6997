import { limits } from '@pontiva/contract/limits';
import type { Order } from '@pontiva/queries/models';
import { useEffect } from 'react';
import { create } from 'zustand';
import { flashToast } from '@/lib/feedback';
import { filesInHand, letGoOf, takeInHand, type FileInHand } from '@/lib/files/in-hand';
import { looksLikePhoto, withinLimits, type LocalFile } from '@/lib/files/local-file';
import { onMemberChange } from '@/lib/login/state';
import { keepInHand, workInHand } from '@/lib/work-in-hand';
import { queueComment } from '../offline/comments';

interface DraftWords {
  text: string;
  internal: boolean;
}

interface CommentInProgress extends DraftWords {
  photos: FileInHand[];
}

const blank: CommentInProgress = { text: '', internal: false, photos: [] };
const useDrafts = create<Record<string, CommentInProgress>>(() => ({}));
const draftOn = (orderId: string): CommentInProgress => useDrafts.getState()[orderId] ?? blank;
const topicOf = (orderId: string): string => `comment.${orderId}`;

export const saysSomething = ({ text, photos }: CommentInProgress): boolean =>
  text.trim() !== '' || photos.length > 0;

export function changeDraft(orderId: string, changes: Partial<CommentInProgress>): void {
  const draft = { ...draftOn(orderId), ...changes };
  useDrafts.setState({ [orderId]: draft });
  const { text, internal } = draft;
  keepInHand(topicOf(orderId), saysSomething(draft) ? { text, internal } : null);
}

export function addDraftPhotos(orderId: string, offered: LocalFile[]): void {
  const { photos } = draftOn(orderId);
  const [usable, room] = [
    withinLimits(offered.filter(looksLikePhoto)),
    limits.commentPhotos - photos.length,
  ];
  if (!offered.every(looksLikePhoto))
    flashToast({ text: 'A comment takes only photos. Add other files under Files.', failed: true });
  if (usable.length > room)
    flashToast({ text: `A comment takes at most ${limits.commentPhotos} photos.`, failed: true });
  const added = takeInHand('photo', orderId, usable.slice(0, room));
  changeDraft(orderId, { photos: [...photos, ...added] });
}

export function removeDraftPhoto(photo: FileInHand): void {
  const { photos } = draftOn(photo.orderId);
  changeDraft(photo.orderId, { photos: photos.filter((other) => other !== photo) });
  letGoOf(photo);
}

export async function sendDraft({ id: orderId, number: orderNumber }: Order): Promise<void> {
  const draft = draftOn(orderId);
  // "Internal" stays ticked, so that an afterthought doesn't slip out to the clinic.
  useDrafts.setState({ [orderId]: { ...draft, text: '', photos: [] } });
  const queued = await queueComment({ ...draft, text: draft.text.trim(), orderId, orderNumber });
  // The stored draft goes only now that the outbox has the comment.
  changeDraft(orderId, queued ? {} : draft);
  if (queued) draft.photos.forEach(letGoOf);
}

async function restoreDraft(orderId: string): Promise<void> {
  const [words, photos] = await Promise.all([
    workInHand<DraftWords>(topicOf(orderId)),
    filesInHand('photo', orderId),
  ]);
  if (orderId in useDrafts.getState()) return;
  // Two tabs may each have added photos.
  const draft = { ...blank, ...words, photos: photos.slice(0, limits.commentPhotos) };
  if (saysSomething(draft)) useDrafts.setState({ [orderId]: draft });
}

/** What is being written on an order. It outlasts a reload, photos included. */
export function useCommentDraft(orderId: string): CommentInProgress {
  useEffect(() => void restoreDraft(orderId), [orderId]);
  return useDrafts((drafts) => drafts[orderId] ?? blank);
}

onMemberChange(() => useDrafts.setState({}, true));
