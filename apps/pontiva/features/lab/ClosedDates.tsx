import { calendarDay } from '@pontiva/contract/inputs';
import { periodInput } from '@pontiva/contract/schemas/periods';
import type { Day } from '@pontiva/domain/calendar';
import type { Period } from '@pontiva/domain/periods';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { FormDay } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { Chip, WrappingChips } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { useFormats } from '@/lib/format';
import { daysOf, spellsOf } from './closed-spells';

const spellDraft = z
  .object({ from: calendarDay, to: calendarDay.nullable() })
  .transform(({ from, to }) => ({ from, to: to ?? from }))
  .pipe(periodInput);

function SpellSheet({
  onAdd,
  onClose,
}: {
  onAdd: (spell: Period) => void;
  onClose: () => void;
}): ReactNode {
  const form = useApiForm({
    schema: spellDraft,
    defaultValues: { from: '', to: null },
    send: (spell) => Promise.resolve(onAdd(spell)),
    onDone: onClose,
  });
  return (
    <SheetForm form={form} title="Closed dates" submitLabel="Add to the list" onClose={onClose}>
      <Row align="flex-start">
        <FormDay grow form={form} name="from" label="First day" />
        <FormDay
          grow
          optional
          form={form}
          name="to"
          label="Last day"
          hint="Leave it empty for one day."
        />
      </Row>
    </SheetForm>
  );
}

interface ClosedDatesOptions {
  days: Day[];
  onChange: (days: Day[]) => void;
  error: string | undefined;
}

export function ClosedDates({ days, onChange, error }: ClosedDatesOptions): ReactNode {
  const formats = useFormats();
  const [adding, setAdding] = useState(false);
  return (
    <FieldFrame label="Closed dates" hint="Holidays. Default due dates skip them." error={error}>
      <WrappingChips>
        {spellsOf(days).map(({ from, to }) => {
          const words =
            from === to ? formats.weekday(from) : `${formats.day(from)} – ${formats.day(to)}`;
          return (
            <Chip
              key={from}
              label={words}
              aria-label={`Remove ${words}`}
              endIcon="close"
              onPress={() => onChange(days.filter((day) => day < from || day > to))}
            />
          );
        })}
        <Chip
          label="Add dates"
          leading={<Icon name="add" size={16} paint="brand" />}
          onPress={() => setAdding(true)}
        />
      </WrappingChips>
      {adding && (
        <SpellSheet
          onAdd={(spell) => onChange([...days, ...daysOf(spell)])}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldFrame>
  );
}
