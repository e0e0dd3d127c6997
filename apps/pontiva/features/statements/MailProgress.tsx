import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Row, Rule } from '@/components/ui/Flex';
import { Meter } from '@/components/ui/Progress';
import { counted } from '@/lib/format';
import type { ClientStatement, MailStanding } from './use-month-end';

const leftOutBecause: [MailStanding, string][] = [
  ['refused', 'refused by the mail server'],
  ['delayed', 'being tried again'],
  ['no_address', 'skipped with no e-mail address'],
  ['nothing_to_state', 'skipped with no balance or activity'],
];

export function MailProgress({ statements }: { statements: ClientStatement[] }): ReactNode {
  const countOf = (wanted: MailStanding): number =>
    statements.filter(({ standing }) => standing === wanted).length;
  const mailable = statements.length - countOf('no_address') - countOf('nothing_to_state');
  const leftOut = leftOutBecause
    .filter(([standing]) => countOf(standing) > 0)
    .map(([standing, why]) => `${countOf(standing)} ${why}`);
  return (
    <>
      <Rule />
      <Column gap={8}>
        <Row wrap justify="space-between" style={{ rowGap: 2 }}>
          <AppText role="status" variant="strong">
            {mailable === 0
              ? 'Nothing to mail'
              : `${countOf('sent')} of ${counted(mailable, 'statement')} mailed`}
          </AppText>
          <AppText variant="caption" paint="softInk">
            {leftOut.join(' · ')}
          </AppText>
        </Row>
        {mailable > 0 && (
          <Meter label="Statements mailed" share={countOf('sent') / mailable} paint="done" />
        )}
      </Column>
    </>
  );
}
