import type { NotificationKind, Role } from './vocabulary';

export interface Linkable {
  type: NotificationKind;
  orderId: string | null;
  entryId?: string | null;
}

/** The screen that a notification leads to, in the app and from its mail. */
export function screenOfNotice({ type, orderId, entryId }: Linkable, role: Role): string {
  if (orderId) return `/orders/${orderId}`;
  if (entryId) return `${role === 'client' ? '/invoices' : '/finance/entries'}/${entryId}`;
  return type === 'scan_received' ? '/scans' : '/notifications';
}
