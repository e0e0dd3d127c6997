import { daysAfter } from '@pontiva/domain/calendar';
import { useListRegions } from '@pontiva/queries/lab';
import type { ReactNode } from 'react';
import { useController, useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { FormPicker, type FormOfField } from '@/components/form/fields';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame, type FieldOptions } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import { corner, touchTarget } from '@/constants/tokens';
import { useTextScale } from '@/lib/text-size';
import { themedStyles } from '@/lib/theme';

// These need no login, so Create lab and the lab's settings share them.

interface LabFieldOptions<Values extends FieldValues, Checked> extends Pick<
  FieldOptions,
  'hint' | 'grow' | 'disabled'
> {
  form: FormOfField<Values, Checked>;
  name: FieldPath<Values>;
}

const readOnce = { query: { staleTime: Infinity } };

export function CurrencyField<Values extends FieldValues, Checked>(
  options: LabFieldOptions<Values, Checked>,
): ReactNode {
  const currencies = useListRegions(readOnce).data?.currencies ?? [];
  const choices = currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
  return <FormPicker {...options} acceptsTyped label="Currency" choices={choices} />;
}

export function TimeZoneField<Values extends FieldValues, Checked>(
  options: LabFieldOptions<Values, Checked>,
): ReactNode {
  const chosen: string = useWatch({ control: options.form.control, name: options.name });
  const zones = new Set([chosen, ...(useListRegions(readOnce).data?.timeZones ?? [])]);
  const choices = [...zones].map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
  return <FormPicker {...options} label="Time zone" choices={choices} />;
}

const aSunday = '2023-01-01';
const weekdayName = (day: number, weekday: 'short' | 'long'): string =>
  new Date(daysAfter(aSunday, day)).toLocaleDateString(undefined, { weekday, timeZone: 'UTC' });
const week = [1, 2, 3, 4, 5, 6, 0].map((day) => ({
  day,
  short: weekdayName(day, 'short'),
  long: weekdayName(day, 'long'),
}));

const narrowestDay = 34;

const useStyles = themedStyles((palette) => ({
  day: {
    flex: 1,
    minHeight: touchTarget,
    justifyContent: 'center',
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  worked: { backgroundColor: palette.brand, borderColor: palette.brand },
}));

export function WorkingDaysField<Values extends FieldValues, Checked>({
  form,
  name,
  ...frame
}: LabFieldOptions<Values, Checked>): ReactNode {
  const [styles, minWidth] = [useStyles(), narrowestDay * useTextScale()];
  const { field, fieldState } = useController({ control: form.control, name });
  const days: number[] = field.value;
  return (
    <FieldFrame {...frame} label="Working days" error={fieldState.error?.message}>
      <Row wrap gap={4} role="group" aria-label="Working days">
        {week.map(({ day, short, long }) => {
          const worked = days.includes(day);
          return (
            <Tappable
              key={day}
              aria-label={long}
              aria-pressed={worked}
              onPress={() =>
                field.onChange(
                  worked ? days.filter((other) => other !== day) : [...days, day].sort(),
                )
              }
              style={[styles.day, { minWidth }, worked && styles.worked]}
            >
              <AppText variant="label" paint={worked ? 'onBrand' : 'softInk'} centred>
                {short}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}
