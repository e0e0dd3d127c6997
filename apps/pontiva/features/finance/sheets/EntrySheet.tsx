import { deliveryCategory } from '@pontiva/domain/ledger';
import type { EntryKind } from '@pontiva/domain/vocabulary';
import { addEntry, editEntry, useSuggestForEntry } from '@pontiva/queries/entries';
import type { Entry } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { FormAmount, FormDay, FormOnOff, FormPicker, FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { flashToast } from '@/lib/feedback';
import { useFormats } from '@/lib/format';
import { useOpenEntry } from '../use-open-entry';
import { entryTitle } from '../words';
import { CounterpartyField, entryForm } from './CounterpartyField';

interface EntrySheetOptions {
  kind: EntryKind;
  /** The entry to edit. Without one, it adds an entry. */
  entry?: Entry;
  onClose: () => void;
}

export function EntrySheet({ kind, entry, onClose }: EntrySheetOptions): ReactNode {
  const [{ today }, openEntry] = [useFormats(), useOpenEntry()];
  const categories = useSuggestForEntry({ kind }).data?.categories ?? [];
  const blank = { kind, clientId: null, counterparty: '', description: '', amount: '' };
  const form = useApiForm({
    schema: entryForm,
    defaultValues: entry
      ? { ...entry, monthly: false, laterMonthsToo: false }
      : {
          ...blank,
          category: kind === 'receivable' ? deliveryCategory : '',
          issueDate: today,
          dueDate: today,
          monthly: false,
        },
    send: (values, changes) => (entry ? editEntry(entry.id, changes) : addEntry(values)),
    onDone: (saved) => {
      onClose();
      if (!entry)
        flashToast({
          text: `${entryTitle(saved)} added.`,
          action: { label: 'Open', onPress: () => openEntry(saved) },
        });
    },
  });
  return (
    <SheetForm
      form={form}
      width={520}
      title={entry ? `Edit ${entryTitle(entry).toLowerCase()}` : `New ${kind}`}
      submitLabel="Save"
      onClose={onClose}
    >
      {entry?.orderId && (
        <Notice
          tone="quiet"
          text="A delivery's invoice keeps its amount and client. Correct it with a credit note or a further entry."
        />
      )}
      <CounterpartyField form={form} kind={kind} entry={entry} />
      <FormText form={form} name="description" label="Description" />
      <Row align="flex-start">
        <FormAmount
          grow
          form={form}
          name="amount"
          label="Amount"
          disabled={Boolean(entry?.orderId)}
        />
        <FormPicker
          grow
          acceptsTyped
          form={form}
          name="category"
          label="Category"
          choices={categories.map((category) => ({ value: category, label: category }))}
        />
      </Row>
      <Row align="flex-start">
        <FormDay grow form={form} name="issueDate" label="Issue date" />
        <FormDay grow form={form} name="dueDate" label="Due date" />
      </Row>
      {kind === 'payable' && !entry && (
        <FormOnOff
          form={form}
          name="monthly"
          label="Repeat every month"
          hint="Each month's payable appears on the 1st, until you stop it."
        />
      )}
      {entry?.monthly && !entry.monthly.stoppedAt && (
        <FormOnOff
          form={form}
          name="laterMonthsToo"
          label="Change the months to come too"
          hint="They take this amount and wording."
        />
      )}
    </SheetForm>
  );
}
