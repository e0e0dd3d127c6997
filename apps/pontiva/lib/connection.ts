import { checkHealth } from '@pontiva/queries/system';
import { transport } from '@pontiva/queries/transport';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { sendOwedSignOut } from './login/actions';
import { useLoginState } from './login/state';
import { wentUnanswered } from './problems';

const onChange = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** False while the network or the server is gone. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onChange, () => onlineManager.isOnline());
}

const answerWithinMs = 8000;
const [firstPauseMs, longestPauseMs] = [500, 5000];

let probe: AbortController | undefined;
let nextProbe: ReturnType<typeof setTimeout> | undefined;
let failedProbes = 0;

function cancelProbe(): void {
  probe?.abort();
  probe = undefined;
  clearTimeout(nextProbe);
}

/** Asks the server whether it is there, and keeps asking for as long as it is not. */
export async function probeServer(): Promise<void> {
  if (probe || useLoginState.getState().serverUrl === null) return;
  clearTimeout(nextProbe);
  const { signal } = (probe = new AbortController());
  const answered = await checkHealth({ timeout: answerWithinMs }, signal).then(
    ({ status }) => status === 'ok',
    () => false,
  );
  if (signal.aborted) return;
  probe = undefined;
  onlineManager.setOnline(answered);
  if (answered) {
    failedProbes = 0;
  } else {
    nextProbe = setTimeout(
      probeServer,
      Math.min(firstPauseMs * 2 ** failedProbes++, longestPauseMs),
    );
  }
}

// By default NetInfo asks an outside host. A lab's own network may have no way out at all.
NetInfo.configure({ reachabilityShouldRun: () => false });

function onNetworkChange({ isConnected }: { isConnected: boolean | null }): void {
  if (isConnected === false) onlineManager.setOnline(false);
  cancelProbe();
  failedProbes = 0;
  void probeServer();
}

/** Keeps `useIsOnline` and the query cache informed, until the returned function is called. */
export function watchConnection(): () => void {
  const stopNetInfo = NetInfo.addEventListener(onNetworkChange);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void probeServer();
  });
  const interceptor = transport.interceptors.response.use(undefined, (error: unknown) => {
    if (wentUnanswered(error) && !isCancel(error) && onlineManager.isOnline()) void probeServer();
    throw error;
  });
  const stopOwing = onlineManager.subscribe((online) => {
    // If it fails again, it stays owed.
    if (online) sendOwedSignOut().catch(() => undefined);
  });
  sendOwedSignOut().catch(() => undefined);
  return () => {
    stopNetInfo();
    stopOwing();
    appState.remove();
    transport.interceptors.response.eject(interceptor);
    cancelProbe();
  };
}
