// A page is always asked of the server first. The service worker holds one whole release for when
// that fails, and gives it up only once a page of the next release is running.
import { create } from 'zustand';

const releaseOf = (page: Document): string =>
  page.querySelector<HTMLMetaElement>('meta[name="release"]')?.content ?? '';

/** Empty unless the page comes from an export. */
export const runningRelease: string = releaseOf(document);

function loadAfresh(address?: string): void {
  if (address) window.location.assign(address);
  else window.location.reload();
}

export const useNewRelease = create<{ switchOver?: typeof loadAfresh }>(() => ({}));

let registration: ServiceWorkerRegistration | undefined;

export async function installRelease(): Promise<void> {
  if (!runningRelease || !('serviceWorker' in navigator)) return;
  // Where the browser refuses, the app works as it does on plain HTTP.
  registration = await navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  const awaitInstall = (): void =>
    registration?.installing?.addEventListener('statechange', lookForRelease, { once: true });
  registration?.addEventListener('updatefound', awaitInstall);
  awaitInstall();
  await lookForRelease();
}

export async function lookForRelease(): Promise<void> {
  if (!runningRelease) return;
  try {
    const response = await fetch('/', { cache: 'no-cache' });
    const served = releaseOf(new DOMParser().parseFromString(await response.text(), 'text/html'));
    if (!served) return;
    const outdated = served !== runningRelease;
    useNewRelease.setState({ switchOver: outdated ? loadAfresh : undefined });
    if (!outdated) registration?.waiting?.postMessage({ type: 'SKIP_WAITING' });
    await registration?.update();
  } catch {
    // The server is out of reach. The next connection looks again.
  }
}
