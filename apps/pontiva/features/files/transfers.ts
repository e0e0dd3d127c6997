// Uploads live outside any screen, so they go on when the person moves elsewhere in the app.
import { getReadOrderQueryKey } from '@pontiva/queries/orders';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { queryCache } from '@/lib/cache/client';
import { dropToastOn, flashToast } from '@/lib/feedback';
import type { LocalFile } from '@/lib/files/local-file';
import { sendFiles } from '@/lib/files/send';
import { onMemberChange } from '@/lib/login/state';
import { explain } from '@/lib/problems';
import { randomKey } from '@/lib/requests';
import { warnBeforeClosing } from '@/lib/unsaved-work';

export interface Transfer {
  /** Also its Idempotency-Key, so that a retry after a lost reply attaches nothing twice. */
  key: string;
  orderId: string;
  file: LocalFile;
  stopper: AbortController;
  state:
    { name: 'waiting' } | { name: 'sending'; share: number } | { name: 'failed'; reason: string };
}

/** A browser has six connections to a server, and the rest of the app needs some. */
const mostAtOnce = 2;

export const useTransfers = create<{ all: Transfer[] }>(() => ({ all: [] }));

const inState = (name: Transfer['state']['name']): Transfer[] =>
  useTransfers.getState().all.filter(({ state }) => state.name === name);

function mark(key: string, state: Transfer['state']): void {
  useTransfers.setState(({ all }) => ({
    all: all.map((transfer) => (transfer.key === key ? { ...transfer, state } : transfer)),
  }));
}

export function dropTransfer({ key, stopper }: Transfer): void {
  stopper.abort();
  dropToastOn(key);
  useTransfers.setState(({ all }) => ({ all: all.filter((transfer) => transfer.key !== key) }));
}

async function carryOut(transfer: Transfer): Promise<void> {
  const { key, orderId, file, stopper } = transfer;
  mark(key, { name: 'sending', share: 0 });
  try {
    await sendFiles({
      path: `/orders/${orderId}/attachments`,
      field: 'file',
      files: [file],
      headers: { 'Idempotency-Key': key },
      signal: stopper.signal,
      onProgress: (share) => {
        // The last report can trail the failure.
        if (inState('sending').some((other) => other.key === key))
          mark(key, { name: 'sending', share });
      },
    });
    await queryCache.invalidateQueries({ queryKey: getReadOrderQueryKey(orderId) });
    dropTransfer(transfer);
  } catch (error) {
    if (stopper.signal.aborted) return;
    mark(key, { name: 'failed', reason: explain(error) });
    flashToast({
      text: `${file.name} was not attached.`,
      failed: true,
      topic: key,
      action: { label: 'Retry', onPress: () => retryTransfer(transfer) },
    });
  }
}

function startWaiting(): void {
  if (!onlineManager.isOnline()) return;
  for (const transfer of inState('waiting').slice(0, mostAtOnce - inState('sending').length))
    void carryOut(transfer).then(startWaiting);
}

export function retryTransfer({ key }: Transfer): void {
  dropToastOn(key);
  mark(key, { name: 'waiting' });
  startWaiting();
}

/** Uploads the files. The order's Files card shows how far each has come. */
export function attachToOrder(orderId: string, files: LocalFile[]): void {
  const added = files.map((file): Transfer => ({
    key: randomKey(),
    orderId,
    file,
    stopper: new AbortController(),
    state: { name: 'waiting' },
  }));
  useTransfers.setState(({ all }) => ({ all: [...all, ...added] }));
  startWaiting();
}

onlineManager.subscribe(startWaiting);
warnBeforeClosing(() => useTransfers.getState().all.length > inState('failed').length);
onMemberChange(() => useTransfers.getState().all.forEach(dropTransfer));
