import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { onTestFailed, onTestFinished } from 'vitest';
import { actorAt } from '../../apps/server/test/actor';
import { newLabAt } from '../../apps/server/test/kit';
import { queryOnce, scratchDatabase } from '../../dev/postgres';

export const runProgram = promisify(execFile);

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'pontiva-trial-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The production build as a process of its own, with a heap of 512 MB. */
function spawnServer(
  settings,
  { command = 'node apps/server/dist/main.js', mostBlocks = 'unlimited' },
) {
  const child = spawn('sh', ['-c', `ulimit -f ${mostBlocks} && exec ${command}`], {
    env: { ...settings, NODE_OPTIONS: '--max-old-space-size=512' },
  });
  const server = {
    pid: child.pid,
    output: [],
    exited: once(child, 'close').then(([code, signal]) => code ?? signal),
    signal(name) {
      child.kill(name);
      return server.exited;
    },
    logged: (message) =>
      server.output
        .filter((line) => line.includes(`"msg":"${message}`))
        .map((line) => JSON.parse(line)),
    /** The same login, calling this server. */
    as: ({ accessToken, refreshToken }) => actorAt(server.url, { accessToken, refreshToken }),
    newLab: () => newLabAt(server.url),
  };
  server.listening = new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr])
      createInterface({ input }).on('line', (line) => {
        server.output.push(line);
        if (!line.includes('Pontiva is listening')) return;
        server.url = `http://127.0.0.1:${JSON.parse(line).port}`;
        resolve();
      });
  });
  return server;
}

/** An empty database and files folder. They, and the servers launched on them, end with the trial. */
export async function openSite(shared = {}) {
  const database = await scratchDatabase('trial');
  const filesFolder = await scratchFolder();
  const servers = [];
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.signal('SIGKILL')));
    await database.drop();
  });
  onTestFailed(() => {
    const unusual = (line) => !/^{"level":[34]0/.test(line);
    console.log(servers.flatMap(({ output }) => output.filter(unusual).slice(-3)).join('\n'));
  });

  const site = {
    filesFolder,
    servers,
    settings: {
      PATH: process.env.PATH,
      PGPASSWORD: process.env.PGPASSWORD,
      DATABASE_URL: database.url,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      FILES_DIR: filesFolder,
      PUBLIC_URL: 'http://127.0.0.1',
      HOST: '127.0.0.1',
      PORT: '0',
      ...shared,
    },
    sql: (text, values) => queryOnce(database.url, text, values),
    /** Rejects with the exit code and all that it printed, if it does not start. */
    async launch(settings = {}, options = {}) {
      const server = spawnServer({ ...site.settings, ...settings }, options);
      servers.push(server);
      const exit = await Promise.race([server.listening, server.exited]);
      if (exit !== undefined) throw new Error([`Exit ${exit}`, ...server.output].join('\n'));
      return server;
    },
  };
  return site;
}
