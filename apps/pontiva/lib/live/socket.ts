import { onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { probeServer } from '../connection';
import { usableAccessToken } from '../login/actions';
import { useLoginState } from '../login/state';
import { passOn } from './events';

const [firstPauseMs, longestPauseMs] = [250, 15_000];

/**
 * Holds a socket open until the returned function is called. Events are not replayed, so
 * `onConnect` must catch up on whatever happened without one.
 */
export function keepSocketOpen(onConnect: () => void): () => void {
  // Socket.IO's own reconnection gives up once the server closes or refuses a socket, which it
  // does for every new role and expired token.
  const socket = io(useLoginState.getState().serverUrl ?? '', {
    // Long polling would need every request of a socket to reach the same server.
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  let nextTry: ReturnType<typeof setTimeout> | undefined;
  let token: string | undefined;
  let refusedToken: string | undefined;
  let failures = 0;
  let wanted = true;

  async function connect(): Promise<void> {
    try {
      token = await usableAccessToken(refusedToken);
      socket.auth = { token };
      if (wanted && !socket.active) socket.connect();
    } catch {
      tryLater();
    }
  }

  function tryLater(): void {
    clearTimeout(nextTry);
    socket.disconnect();
    if (!wanted || !onlineManager.isOnline()) return;
    void probeServer();
    // The jitter keeps a lab's devices from all returning to a restarted server at once.
    const pause = Math.min(firstPauseMs * 2 ** failures++, longestPauseMs) * (0.5 + Math.random());
    nextTry = setTimeout(connect, pause);
  }

  function follow(online: boolean): void {
    clearTimeout(nextTry);
    failures = 0;
    if (online) void connect();
    else socket.disconnect();
  }

  socket.onAny(passOn);
  socket.on('connect', () => {
    failures = 0;
    onConnect();
  });
  socket.on('disconnect', tryLater);
  socket.on('connect_error', ({ message }) => {
    if (message === 'signed_out') refusedToken = token;
    tryLater();
  });
  const stopFollowing = onlineManager.subscribe(follow);
  follow(onlineManager.isOnline());

  return () => {
    wanted = false;
    stopFollowing();
    follow(false);
  };
}
