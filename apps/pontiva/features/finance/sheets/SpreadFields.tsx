import type { receiptDraft } from '@pontiva/contract/schemas/ledger-inputs';
import { spreadOver } from '@pontiva/domain/ledger';
import { addUp, exceeds, isAboveZero, minus, noMoney, type Money } from '@pontiva/domain/money';
import type { EntrySummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormAmount } from '@/components/form/fields';
import type { ApiForm } from '@/components/form/use-api-form';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { ItemRow } from '@/components/ui/Rows';
import { digitWidth } from '@/components/ui/Table';
import { dotted, useFormats } from '@/lib/format';
import { useTextScale } from '@/lib/text-size';
import { entryTitle } from '../words';

export type ReceiptForm = ApiForm<z.input<typeof receiptDraft>, z.output<typeof receiptDraft>>;

function Remainder({ amount, spent }: { amount: Money; spent: Money }): ReactNode {
  const { money } = useFormats();
  if (exceeds(spent, amount))
    return (
      <Notice
        tone="alarm"
        text={`The invoices get ${money(minus(spent, amount))} more than there is.`}
      />
    );
  const rest = minus(amount, spent);
  return (
    isAboveZero(rest) && (
      <Notice tone="done" icon="wallet-outline" text={`${money(rest)} will stay as credit.`} />
    )
  );
}

function ShareOf({ entry, share }: { entry: EntrySummary; share: Money | undefined }): ReactNode {
  if (!share)
    return (
      <AppText variant="caption" paint="softInk">
        Stays unpaid
      </AppText>
    );
  const whole = share === entry.left;
  return (
    <Column gap={0} align="flex-end">
      <Amount value={share} />
      <AppText variant="caption" paint={whole ? 'done' : 'caution'}>
        {whole ? 'In full' : 'In part'}
      </AppText>
    </Column>
  );
}

/** Shows how the form's amount goes to a client's unpaid invoices, and lets that be changed. */
export function SpreadFields({
  form,
  unpaid,
}: {
  form: ReceiptForm;
  unpaid: EntrySummary[];
}): ReactNode {
  const { money, day } = useFormats();
  const [typed, chosen] = useWatch({ control: form.control, name: ['amount', 'spread'] });
  const amount = typed || noMoney;
  const proposed = new Map(
    spreadOver(amount, unpaid).map((share) => [share.entryId, share.amount]),
  );
  const spent = addUp(
    chosen ? chosen.map((share) => share.amount || noMoney) : [...proposed.values()],
  );

  const shareWidth =
    48 + useTextScale() * digitWidth * Math.max(8, ...unpaid.map(({ left }) => left.length));

  function switchWay(): void {
    const toEdit = unpaid.map(({ id }) => ({ entryId: id, amount: proposed.get(id) ?? null }));
    form.setValue('spread', chosen ? undefined : toEdit);
  }

  function shareField(entry: EntrySummary): ReactNode {
    const index = chosen?.findIndex((share) => share.entryId === entry.id) ?? -1;
    if (index < 0)
      return <ShareOf entry={entry} share={chosen ? undefined : proposed.get(entry.id)} />;
    return (
      <Column style={{ width: shareWidth }}>
        <FormAmount
          form={form}
          name={`spread.${index}.amount`}
          label={`To invoice #${entry.number}`}
          hideLabel
          placeholder="0"
          whenEmpty={null}
          style={{ textAlign: 'right' }}
        />
      </Column>
    );
  }

  return (
    <>
      <Remainder amount={amount} spent={spent} />
      {unpaid.length > 0 && (
        <Card
          flush
          title="Goes to"
          action={
            <Button
              kind="plain"
              label={chosen ? 'Earliest due first' : 'Change'}
              onPress={switchWay}
            />
          }
        >
          {unpaid.map((entry) => (
            <ItemRow
              key={entry.id}
              title={entryTitle(entry)}
              caption={dotted(
                `${money(entry.left)} left`,
                `due ${day(entry.dueDate)}`,
                entry.patientRef,
              )}
              trailing={shareField(entry)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
