import type { ReactNode } from 'react';

export function NotificationAlerts(): ReactNode {
  return null;
}
