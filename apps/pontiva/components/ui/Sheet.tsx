import type { ReactNode } from 'react';
import { useIsWide } from '@/lib/theme';
import { FeedbackOutlet } from './FeedbackOutlet';
import { SheetFrame, type SheetOptions } from './SheetFrame';

/** A bottom sheet on phones and a dialog on wide screens. It is open while it is mounted. */
export function Sheet(options: SheetOptions): ReactNode {
  return <SheetFrame {...options} above={<FeedbackOutlet inFlow={!useIsWide()} />} />;
}
