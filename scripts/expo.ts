import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const appFolder = fileURLToPath(new URL('../apps/pontiva', import.meta.url));

// Without these, Expo's command line calls outside hosts and opens a browser.
const keepToThisMachine = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(
  words: string[],
  stdio: StdioOptions = 'inherit',
  settings: NodeJS.ProcessEnv = {},
): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...words], {
    cwd: appFolder,
    stdio,
    env: { ...process.env, ...keepToThisMachine, ...settings },
  });
}

export async function runExpo(words: string[]): Promise<void> {
  const expo = spawnExpo(words);
  await once(expo, 'exit');
  if (expo.exitCode !== 0) process.exit(1);
}
