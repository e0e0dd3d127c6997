import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { Socket } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import getPort, { portNumbers } from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { startBundler } from './bundler';
import { demoLogins, demoPassword } from './demo/logins';
import { devDatabaseUrl } from './dev-database';
import { inboxPath, launchLocalServer } from './local-server';

const dataFolder = fileURLToPath(new URL('../.dev-data', import.meta.url));

/** Made once and kept, so that a restart signs nobody out. */
async function keptTokenSecret(): Promise<string> {
  const file = path.join(dataFolder, 'token-secret');
  await mkdir(dataFolder, { recursive: true });
  if (!existsSync(file)) await writeFile(file, randomBytes(32).toString('hex'));
  return readFile(file, 'utf8');
}

async function start(): Promise<void> {
  const wantedPort = Number(process.env.PORT ?? 3000);
  const port = await getPort({ port: portNumbers(wantedPort, wantedPort + 50) });
  const onNetwork = Object.values(networkInterfaces())
    .flat()
    .find((face) => face?.family === 'IPv4' && !face.internal);
  const [publicUrl, phoneHost] = [
    `http://localhost:${port}`,
    `${process.env.PHONE_HOST ?? onNetwork?.address ?? 'localhost'}:${port}`,
  ];

  const filesFolder = path.join(dataFolder, 'files');
  const settings = { tokenSecret: await keptTokenSecret(), publicUrl, port, recurringJobs: true };
  const databaseUrl = await devDatabaseUrl(settings, filesFolder);

  const bundler = await startBundler(`http://${phoneHost}`);
  process.once('exit', () => bundler.process.kill());
  const webApp = createProxyMiddleware({ target: bundler.url });
  const [server] = await Promise.all([
    launchLocalServer({ settings: { ...settings, databaseUrl }, filesFolder, webApp }),
    bundler.ready,
  ]);
  server.http.on('upgrade', (request, socket, head) => {
    if (!request.url?.startsWith('/socket.io')) webApp.upgrade(request, socket as Socket, head);
  });

  console.log(
    [
      `\nPontiva is running at ${publicUrl}\n`,
      ...Object.entries(demoLogins).map(([role, email]) => `  ${role.padEnd(12)}${email}`),
      `  Password    ${demoPassword}\n`,
      `  Sent mail   ${publicUrl}${inboxPath}`,
      `  On a phone  http://${phoneHost} in a browser, or exp://${phoneHost} in Expo Go\n`,
      'The first page is slow while the app is bundled. Ctrl-C stops everything.',
    ].join('\n'),
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());

await start().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
