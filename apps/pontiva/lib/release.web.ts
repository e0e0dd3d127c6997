// A page is always asked of the server first, and the service worker stands in when that fails. It
// keeps an old release until every tab is closed, so an open page never loses its scripts.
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
}

export async function lookForRelease(): Promise<void> {
  if (!runningRelease) return;
  try {
    const response = await fetch('/', { cache: 'no-cache' });
    const served = releaseOf(new DOMParser().parseFromString(await response.text(), 'text/html'));
    if (!served) return;
    const outdated = served !== runningRelease;
    useNewRelease.setState({ switchOver: outdated ? loadAfresh : undefined });
    await registration?.update();
  } catch {
    // The server is out of reach. The next connection looks again.
  }
}
