import { settlementNames } from '@pontiva/domain/ledger';
import { noMoney } from '@pontiva/domain/money';
import type { EntryHappening, EntryHappeningChangesItem } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { dotted, useFormats, type Formats } from '@/lib/format';

function changeInWords(
  { field, from, to }: EntryHappeningChangesItem,
  { money, day }: Formats,
): string {
  const writers: Record<string, (value: string) => string> = {
    amount: money,
    issueDate: day,
    dueDate: day,
  };
  const write = writers[field] ?? ((text: string): string => `“${text}”`);
  return `${field.replace('Date', ' date')} from ${write(from)} to ${write(to)}`;
}

function happeningInWords(happening: EntryHappening, formats: Formats): string {
  const { what, settlementKind = 'payment', amount = noMoney, changes = [], reason } = happening;
  const sum = `${settlementNames[settlementKind]} of ${formats.money(amount)}`;
  const words = {
    created: 'Created',
    edited: `Changed ${changes.map((change) => changeInWords(change, formats)).join('; ')}`,
    recorded: `${sum} recorded`,
    credit_applied: `${formats.money(amount)} of credit applied`,
    reversed: `${sum} reversed`,
    voided: 'Voided',
  }[what];
  return reason ? `${words}: ${reason}` : words;
}

export function EntryTrail({ history }: { history: EntryHappening[] }): ReactNode {
  const formats = useFormats();
  return (
    <Card title="History">
      {history.map((happening, index) => (
        <Column key={index} gap={0}>
          <AppText>{happeningInWords(happening, formats)}</AppText>
          <AppText variant="caption" paint="softInk">
            {dotted(happening.byName ?? 'Automatically', formats.moment(happening.at))}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}
