import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';
import { useFormats } from '@/lib/format';
import type { ClientStatement, MailStanding } from './use-month-end';

const standingLooks: Record<MailStanding, { label: string; tone: Tone; icon?: Glyph }> = {
  unsent: { label: 'Not mailed yet', tone: 'open' },
  queued: { label: 'Sending', tone: 'working', icon: 'time-outline' },
  sent: { label: 'Mailed', tone: 'done', icon: 'checkmark' },
  delayed: { label: 'Not sent, trying again', tone: 'caution', icon: 'time-outline' },
  refused: { label: 'Refused by the mail server', tone: 'alarm', icon: 'alert-circle' },
  no_address: { label: 'Skipped: no e-mail address', tone: 'caution' },
  nothing_to_state: { label: 'No balance or activity', tone: 'quiet' },
};

export function MailStandingBadge({
  statement: { standing, changedAt },
}: {
  statement: ClientStatement;
}): ReactNode {
  const { moment } = useFormats();
  const { label, ...look } = standingLooks[standing];
  return (
    <Badge
      {...look}
      label={standing === 'sent' && changedAt ? `${label} ${moment(changedAt)}` : label}
    />
  );
}
