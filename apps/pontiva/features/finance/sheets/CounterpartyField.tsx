import { calendarDay } from '@pontiva/contract/inputs';
import { entryChanges, entryDraft } from '@pontiva/contract/schemas/ledger-inputs';
import { daysAfter } from '@pontiva/domain/calendar';
import type { EntryKind } from '@pontiva/domain/vocabulary';
import { useSuggestForEntry } from '@pontiva/queries/entries';
import type { Entry } from '@pontiva/queries/models';
import { useEffect, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { ApiForm } from '@/components/form/use-api-form';
import { Picker } from '@/components/ui/Picker';
import { useEveryClient } from '../../clients/use-client-choices';

export const entryForm = entryDraft.extend({
  // The form fills it in for a client too.
  counterparty: entryDraft.shape.counterparty.unwrap().min(1, 'Choose a name, or type a new one.'),
  laterMonthsToo: entryChanges.shape.laterMonthsToo,
});

interface CounterpartyOptions {
  form: ApiForm<z.input<typeof entryForm>, z.output<typeof entryForm>>;
  kind: EntryKind;
  entry: Entry | undefined;
}

/** A client, an earlier name or a new one. On a new entry it proposes the due date or category, until one is chosen. */
export function CounterpartyField({ form, kind, entry }: CounterpartyOptions): ReactNode {
  const [clientId, issueDate] = useWatch({
    control: form.control,
    name: ['clientId', 'issueDate'],
  });
  const { field, fieldState } = useController({ control: form.control, name: 'counterparty' });
  const {
    resetField,
    formState: { dirtyFields },
  } = form;
  const earlier = useSuggestForEntry({ kind }).data?.counterparties ?? [];
  const clients = (useEveryClient().data ?? []).filter(
    ({ id, archived }) => kind === 'receivable' && (!archived || id === clientId),
  );

  const termsDays = clients.find(({ id }) => id === clientId)?.termsDays;
  const followsTerms = !entry && !dirtyFields.dueDate;
  useEffect(() => {
    const issued = calendarDay.safeParse(issueDate).data;
    if (followsTerms && issued && termsDays !== undefined)
      resetField('dueDate', { defaultValue: daysAfter(issued, termsDays) });
  }, [followsTerms, issueDate, termsDays, resetField]);

  function choose(value: string): void {
    const client = clients.find(({ id }) => id === value);
    const known = earlier.find(({ name }) => name === value);
    form.setValue('clientId', client?.id ?? null, { shouldDirty: true, shouldValidate: true });
    field.onChange(client?.clinicName ?? value);
    if (!entry && known && !dirtyFields.category)
      form.setValue('category', known.category, { shouldValidate: true });
  }

  return (
    <Picker
      ref={field.ref}
      acceptsTyped
      label={kind === 'payable' ? 'Pay to' : 'Owed by'}
      placeholder="Choose, or type a name"
      disabled={Boolean(entry?.orderId)}
      choices={[
        ...clients.map(({ id, clinicName }) => ({ value: id, label: clinicName })),
        ...earlier.map(({ name }) => ({
          value: name,
          label: name,
          detail: kind === 'receivable' ? 'not a client' : undefined,
        })),
      ]}
      value={clients.some(({ id }) => id === clientId) ? clientId : field.value}
      onChange={choose}
      error={fieldState.error?.message}
    />
  );
}
