import { useEffect } from 'react';
import { create } from 'zustand';
import type { LocalFile } from '@/lib/files/local-file';
import { onMemberChange } from '@/lib/login/state';
import { warnBeforeClosing } from '@/lib/unsaved-work';
import { keepInHand, workInHand } from '@/lib/work-in-hand';

interface CommentInProgress {
  text: string;
  internal: boolean;
  photos: LocalFile[];
}

const blank: CommentInProgress = { text: '', internal: false, photos: [] };
const useDrafts = create<Record<string, CommentInProgress>>(() => ({}));

export const saysSomething = ({ text, photos }: CommentInProgress): boolean =>
  text.trim() !== '' || photos.length > 0;

const topicOf = (orderId: string): string => `comment.${orderId}`;

function changeDraft(orderId: string, changes: Partial<CommentInProgress>): void {
  const draft = { ...blank, ...useDrafts.getState()[orderId], ...changes };
  useDrafts.setState({ [orderId]: draft });
  const { text, internal } = draft;
  keepInHand(topicOf(orderId), text ? { text, internal } : null);
}

async function restoreDraft(orderId: string): Promise<void> {
  const words = await workInHand<Partial<CommentInProgress>>(topicOf(orderId));
  if (words && !useDrafts.getState()[orderId]) changeDraft(orderId, words);
}

/** What is being written on an order. Its words outlast a reload, and its photos a look at another screen. */
export function useCommentDraft(
  orderId: string,
): [CommentInProgress, (changes: Partial<CommentInProgress>) => void] {
  useEffect(() => void restoreDraft(orderId), [orderId]);
  return [
    useDrafts((drafts) => drafts[orderId] ?? blank),
    (changes) => changeDraft(orderId, changes),
  ];
}

warnBeforeClosing(() =>
  Object.values(useDrafts.getState()).some(({ photos }) => photos.length > 0),
);
onMemberChange(() => useDrafts.setState({}, true));
