import type { IncomingScan } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';

export function ScanBadge({ scan }: { scan: IncomingScan }): ReactNode {
  if (scan.state === 'discarded') return <Badge label="Discarded" />;
  if (scan.needsDetails)
    return <Badge tone="caution" label={`#${scan.orderNumber} needs details`} />;
  if (scan.state === 'converted') return <Badge tone="done" label={`Order #${scan.orderNumber}`} />;
  return scan.clientId ? (
    <Badge tone="open" label="Draft order" />
  ) : (
    <Badge tone="caution" label="Pending match" />
  );
}
