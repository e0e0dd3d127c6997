import { useCountScans } from '@pontiva/queries/scans';
import type { ReactNode } from 'react';
import { CountBubble } from '@/components/ui/Badge';

export function WaitingScansCount(): ReactNode {
  return <CountBubble count={useCountScans().data?.pending ?? 0} />;
}
