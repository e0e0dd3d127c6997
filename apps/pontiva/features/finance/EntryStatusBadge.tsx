import { entryStatusNames } from '@pontiva/domain/ledger';
import type { EntryStatus } from '@pontiva/domain/vocabulary';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/palette';

const tones: Record<EntryStatus, Tone> = {
  open: 'open',
  partial: 'caution',
  paid: 'done',
  void: 'quiet',
};

export function EntryStatusBadge({ status }: { status: EntryStatus }): ReactNode {
  return <Badge label={entryStatusNames[status]} tone={tones[status]} />;
}
