import { randomKey } from '@/lib/requests';

const tokenShelf = 'pontiva.push-token';

// Phones' browsers lack it, or keep it for service workers.
const canAlert = (): boolean =>
  'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

/** A browser has no token of its own without a push vendor, so it gets a random one. */
export async function askForPushToken(): Promise<string | null> {
  if (!canAlert() || (await Notification.requestPermission()) !== 'granted') return null;
  const token = localStorage.getItem(tokenShelf) ?? `web:${randomKey()}`;
  localStorage.setItem(tokenShelf, token);
  return token;
}

/** Here each alert handles its own click. */
export function onPushTapped(_open: (orderId: string | null) => void): () => void {
  return () => undefined;
}

/** A tab that is out of sight shows the system's alert. Several tabs show one between them. */
export function alertFromBackground(id: string, text: string, open: () => void): void {
  if (!document.hidden) return;
  new Notification('Pontiva', { body: text, tag: id, icon: '/icon-192.png' }).onclick = () => {
    window.focus();
    open();
  };
}
