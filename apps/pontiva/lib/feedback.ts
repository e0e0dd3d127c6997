import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import { onceLayerIsGone } from './closing-layers';

export interface ToastNote {
  text: string;
  failed?: boolean;
  /** It takes the place of an earlier toast on the same topic. */
  topic?: string;
  action?: { label: string; onPress: () => void };
}

export type ShownToast = ToastNote & { id: number };

export interface Question {
  title: string;
  text: string;
  /** Says what will happen, such as "Deliver". */
  yes: string;
  no?: string;
  destructive?: boolean;
}

interface Feedback {
  toasts: ShownToast[];
  question?: Question & { answer: (agreed: boolean) => void };
}

export const useFeedback = create<Feedback>(() => ({ toasts: [] }));

const mostToasts = 2;
let toastsShown = 0;
let heldToast: number | undefined;

/** A toast stays for as long as the keyboard is in it. */
export function holdToast(id: number | undefined): void {
  heldToast = id;
}

export function dropToast(id: number): void {
  if (id === heldToast) holdToast(undefined);
  useFeedback.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

function dropToastAfter(id: number, ms: number): void {
  setTimeout(() => (id === heldToast ? dropToastAfter(id, ms) : dropToast(id)), ms);
}

/** Takes back a toast that has stopped being true. */
export function dropToastOn(topic: string): void {
  useFeedback.setState(({ toasts }) => ({
    toasts: toasts.filter((toast) => toast.topic !== topic),
  }));
}

export function flashToast(note: ToastNote): void {
  const id = ++toastsShown;
  const topic = note.topic ?? note.text;
  useFeedback.setState(({ toasts }) => ({
    toasts: [...toasts.filter((toast) => toast.topic !== topic), { ...note, id, topic }].slice(
      -mostToasts,
    ),
  }));
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(note.text);
  dropToastAfter(id, note.action || note.failed ? 9000 : 4000);
}

export function askFirst(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useFeedback.setState({ question: undefined });
      onceLayerIsGone(() => resolve(agreed));
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

/** Takes back every toast, and answers an open question with no. */
export function dropFeedback(): void {
  useFeedback.getState().question?.answer(false);
  useFeedback.setState({ toasts: [] });
}
