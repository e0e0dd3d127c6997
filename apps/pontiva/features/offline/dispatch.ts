import { focusManager, onlineManager } from '@tanstack/react-query';
import { probeServer } from '@/lib/connection';
import { flashToast } from '@/lib/feedback';
import { markStale } from '@/lib/cache/staleness';
import { onOtherTabWrite } from '@/lib/other-tabs';
import { isWaiting } from '@/lib/outbox/changes';
import type { Outbox } from '@/lib/outbox/outbox';
import { shelfPrefix } from '@/lib/outbox/shelf';
import { moveTopic } from './moves';

const [firstPauseMs, longestPauseMs] = [1000, 60_000];

/** A refused move waits for a tab that the person is looking at, so that they see why. */
function tellOfRefusedMoves(outbox: Outbox): void {
  const refused = outbox.store
    .getState()
    .changes.filter((change) => change.kind === 'move' && !isWaiting(change));
  if (refused.length === 0 || !focusManager.isFocused()) return;
  for (const { orderId, orderNumber, refusal } of refused) {
    const text = `Your change to order #${orderNumber} was not made. ${refusal}`;
    flashToast({ text, topic: moveTopic(orderId), failed: true });
  }
  markStale();
  void outbox.discard(({ id }) => refused.some((move) => move.id === id));
}

/** Sends whatever enters the outbox as soon as it can, until the returned function is called. */
export function keepDispatching(outbox: Outbox): () => void {
  let nextRound: ReturnType<typeof setTimeout> | undefined;
  let [sending, wanted] = [false, true];

  function sendIn(delay: number): void {
    clearTimeout(nextRound);
    nextRound = setTimeout(sendWaiting, delay);
  }

  async function sendWaiting(): Promise<void> {
    const anyWaiting = outbox.store.getState().changes.some(isWaiting);
    if (!wanted || sending || !anyWaiting || !onlineManager.isOnline()) return;
    sending = true;
    try {
      await outbox.send();
    } finally {
      sending = false;
      const { failedRounds } = outbox.store.getState();
      sendIn(Math.min(firstPauseMs * 2 ** (failedRounds - 1), longestPauseMs));
    }
  }

  const stops = [
    outbox.store.subscribe(({ changes }, before) => {
      if (changes === before.changes) return;
      if (changes.filter(isWaiting).length > before.changes.filter(isWaiting).length) sendIn(0);
      tellOfRefusedMoves(outbox);
    }),
    onlineManager.subscribe(() => sendIn(0)),
    focusManager.subscribe(() => tellOfRefusedMoves(outbox)),
    onOtherTabWrite(shelfPrefix, () => {
      void outbox.reload();
      // The other tab may have got through.
      if (!onlineManager.isOnline()) void probeServer();
    }),
  ];
  sendIn(0);
  return () => {
    wanted = false;
    clearTimeout(nextRound);
    for (const stop of stops) stop();
  };
}
