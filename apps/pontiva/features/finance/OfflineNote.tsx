import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/lib/connection';

/** Says why the buttons that change money are disabled. */
export function OfflineNote(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="quiet"
      icon="lock-closed-outline"
      text="Finance can't be changed offline, so that nothing is recorded twice."
    />
  );
}
