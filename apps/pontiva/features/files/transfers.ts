// Uploads live outside any screen, so they go on elsewhere in the app, and start again after a reload.
import { getReadOrderQueryKey } from '@pontiva/queries/orders';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { queryCache } from '@/lib/cache/client';
import { dropToastOn, flashToast } from '@/lib/feedback';
import { filesInHand, letGoOf, takeInHand, type FileInHand } from '@/lib/files/in-hand';
import type { LocalFile } from '@/lib/files/local-file';
import { sendFiles } from '@/lib/files/send';
import { onMemberChange } from '@/lib/login/state';
import { explain, wasRefused } from '@/lib/problems';
import { warnBeforeClosing } from '@/lib/unsaved-work';

export interface Transfer {
  file: FileInHand;
  stopper: AbortController;
  state:
    | { name: 'waiting' }
    | { name: 'sending'; share: number }
    | { name: 'failed' | 'refused'; reason: string };
}

/** A browser has six connections to a server, and the rest of the app needs some. */
const mostAtOnce = 2;

export const useTransfers = create<{ all: Transfer[] }>(() => ({ all: [] }));

const inState = (name: Transfer['state']['name']): Transfer[] =>
  useTransfers.getState().all.filter(({ state }) => state.name === name);

function mark(file: FileInHand, state: Transfer['state']): void {
  useTransfers.setState(({ all }) => ({
    all: all.map((transfer) => (transfer.file === file ? { ...transfer, state } : transfer)),
  }));
}

export function dropTransfer({ file, stopper }: Transfer): void {
  stopper.abort();
  letGoOf(file);
  dropToastOn(file.key);
  useTransfers.setState(({ all }) => ({ all: all.filter((transfer) => transfer.file !== file) }));
}

function reportFailure(transfer: Transfer, error: unknown): void {
  const { file } = transfer;
  const refused = wasRefused(error);
  if (refused) letGoOf(file);
  mark(file, { name: refused ? 'refused' : 'failed', reason: explain(error) });
  flashToast({
    text: `${file.name} was not attached.`,
    failed: true,
    topic: file.key,
    action: refused ? undefined : { label: 'Retry', onPress: () => retryTransfer(transfer) },
  });
}

async function carryOut(transfer: Transfer): Promise<void> {
  const { file, stopper } = transfer;
  mark(file, { name: 'sending', share: 0 });
  try {
    await sendFiles({
      path: `/orders/${file.orderId}/attachments`,
      field: 'file',
      files: [file],
      // So a retry after a lost reply, or from a second tab, attaches nothing twice.
      headers: { 'Idempotency-Key': file.key },
      signal: stopper.signal,
      onProgress: (share) => {
        // The last report can trail the failure.
        if (inState('sending').some((other) => other.file === file))
          mark(file, { name: 'sending', share });
      },
    });
    await queryCache.invalidateQueries({ queryKey: getReadOrderQueryKey(file.orderId) });
    dropTransfer(transfer);
  } catch (error) {
    if (!stopper.signal.aborted) reportFailure(transfer, error);
  }
}

function startWaiting(): void {
  if (!onlineManager.isOnline()) return;
  for (const transfer of inState('waiting').slice(0, mostAtOnce - inState('sending').length))
    void carryOut(transfer).then(startWaiting);
}

export function retryTransfer({ file }: Transfer): void {
  dropToastOn(file.key);
  mark(file, { name: 'waiting' });
  startWaiting();
}

function lineUp(files: FileInHand[]): void {
  const { all } = useTransfers.getState();
  const added = files
    .filter(({ key }) => !all.some(({ file }) => file.key === key))
    .map((file): Transfer => ({
      file,
      stopper: new AbortController(),
      state: { name: 'waiting' },
    }));
  useTransfers.setState({ all: [...all, ...added] });
  startWaiting();
}

/** Uploads the files. The order's Files card shows how far each has come. */
export function attachToOrder(orderId: string, files: LocalFile[]): void {
  lineUp(takeInHand('upload', orderId, files));
}

/** Takes up the signed-in member's uploads that an earlier run did not finish. */
export const resumeTransfers = (): Promise<void> => filesInHand('upload').then(lineUp);

onlineManager.subscribe(() => {
  // What failed as the connection went is sent again when it is back.
  inState('failed').forEach(retryTransfer);
  startWaiting();
});
warnBeforeClosing(() => inState('sending').length > 0);
onMemberChange(() => {
  for (const { stopper } of useTransfers.getState().all) stopper.abort();
  useTransfers.setState({ all: [] });
});
