import type { OrderStatus } from '@pontiva/domain/vocabulary';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';
import { statusNames } from './order-words';

const looks: Record<OrderStatus, { tone: Tone; icon?: Glyph }> = {
  received: { tone: 'open' },
  in_production: { tone: 'working' },
  on_hold: { tone: 'caution', icon: 'pause' },
  ready: { tone: 'ready', icon: 'checkmark' },
  delivered: { tone: 'done' },
  cancelled: { tone: 'quiet' },
};

export function OrderStatusBadge({
  order: { status, tryInReturnDate },
}: {
  order: { status: OrderStatus; tryInReturnDate?: string | null };
}): ReactNode {
  return <Badge label={tryInReturnDate ? 'Try-in' : statusNames[status]} {...looks[status]} />;
}
