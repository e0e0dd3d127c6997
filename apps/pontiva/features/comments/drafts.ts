import { create } from 'zustand';
import type { LocalFile } from '@/lib/files/local-file';
import { onMemberChange } from '@/lib/login/state';
import { warnBeforeClosing } from '@/lib/unsaved-work';

export interface CommentInProgress {
  text: string;
  internal: boolean;
  photos: LocalFile[];
}

const blank: CommentInProgress = { text: '', internal: false, photos: [] };
const useDrafts = create<Record<string, CommentInProgress>>(() => ({}));

export const saysSomething = ({ text, photos }: CommentInProgress): boolean =>
  text.trim() !== '' || photos.length > 0;

/** What is being written on an order. It is still there after a look at another screen. */
export function useCommentDraft(
  orderId: string,
): [CommentInProgress, (changes: Partial<CommentInProgress>) => void] {
  return [
    useDrafts((drafts) => drafts[orderId] ?? blank),
    (changes) =>
      useDrafts.setState((drafts) => ({ [orderId]: { ...blank, ...drafts[orderId], ...changes } })),
  ];
}

warnBeforeClosing(() => Object.values(useDrafts.getState()).some(saysSomething));
onMemberChange(() => useDrafts.setState({}, true));
