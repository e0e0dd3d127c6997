import type { ChildProcess } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import getPort from 'get-port';
import { spawnExpo } from '../scripts/expo';

interface Bundler {
  url: string;
  process: ChildProcess;
  ready: Promise<void>;
}

/** Starts Expo's bundler on loopback. Browsers and phones reach it through the server at `frontUrl`. */
export async function startBundler(frontUrl: string): Promise<Bundler> {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const process = spawnExpo(
    ['start', '--localhost', '--port', String(port)],
    ['ignore', 'ignore', 'inherit'],
    { EXPO_PACKAGER_PROXY_URL: frontUrl },
  );
  async function answers(): Promise<void> {
    while (!(await fetch(`${url}/status`).catch(() => undefined))?.ok) {
      if (process.exitCode !== null) throw new Error("The app's bundler stopped.");
      await pause(200);
    }
  }
  return { url, process, ready: answers() };
}
