import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  generateSW,
  getManifest,
  type ManifestTransform,
  type RuntimeCaching,
} from 'workbox-build';

/**
 * Asking the server first means that a reload never shows an old release. Workbox's strategies have
 * no time limit that falls back to the precache. It copies these functions into the worker as text.
 */
const pageFromServerOrDevice: RuntimeCaching = {
  urlPattern: ({ request, url }) =>
    request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
  handler: async ({ request }) => {
    const asking = fetch(request);
    const answer = await Promise.race([
      asking.catch(() => undefined),
      new Promise<undefined>((resolve) => setTimeout(() => resolve(undefined), 3000)),
    ]);
    if (answer && answer.status < 500) return answer;
    const [precache = ''] = await caches.keys();
    const pages = await (
      await caches.open(precache)
    ).matchAll('/index.html', { ignoreSearch: true });
    return pages.at(-1) ?? asking;
  },
};

/** A browser changes workers only once every tab is closed. Until then the old one serves both. */
const fileOfNextRelease: RuntimeCaching = {
  urlPattern: /\/(_expo|assets)\//,
  handler: async ({ request }) => (await caches.match(request)) ?? fetch(request),
};

/** Files are stored in this order, so a page on the device always has its whole release there. */
const pageLast: ManifestTransform = (entries) => ({
  manifest: entries.toSorted(
    (one, other) => Number(one.url === 'index.html') - Number(other.url === 'index.html'),
  ),
});

/** Names the exported release in its page, and adds the service worker that keeps it on a device. */
export async function makeInstallable(folder: string): Promise<void> {
  const files = {
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,wasm,webmanifest}'],
    // The default leaves out node_modules, which is in the path of every exported font.
    globIgnores: ['sw.js'],
    maximumFileSizeToCacheInBytes: 20 * 1024 ** 2,
  };
  const { manifestEntries } = await getManifest(files);
  const release = createHash('sha256').update(JSON.stringify(manifestEntries)).digest('hex');
  const page = path.join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(
    page,
    html.replace(/(?<=<meta name="release" content=")\w*/, release.slice(0, 16)),
  );

  const { warnings } = await generateSW({
    ...files,
    swDest: path.join(folder, 'sw.js'),
    dontCacheBustURLsMatching: /[\da-f]{32}\./,
    directoryIndex: null,
    manifestTransforms: [pageLast],
    runtimeCaching: [pageFromServerOrDevice, fileOfNextRelease],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
