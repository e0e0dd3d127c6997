// The design system's inputs, each bound to one value of a form.
import { readTypedAmount } from '@pontiva/domain/money';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { decimalMark, thousandsMark } from '@/lib/format';
import type { Choice } from '../ui/ChoiceList';
import { DayPicker, type DayPickerOptions } from '../ui/DayPicker';
import { FieldFrame, type FieldOptions } from '../ui/FieldFrame';
import { Picker } from '../ui/Picker';
import type { PickerOptions } from '../ui/picker-face';
import { Segments } from '../ui/Segments';
import { TextBox, type TextBoxOptions } from '../ui/TextBox';
import { OnOff, type ToggleOptions } from '../ui/Toggles';

/** What a field needs of its form. */
export interface FormOfField<Values extends FieldValues, Checked> {
  control: Control<Values, unknown, Checked>;
  submit: () => void;
}

type Bound<Values extends FieldValues, Checked, Options> = Omit<
  Options,
  'value' | 'onChange' | 'error'
> & {
  form: FormOfField<Values, Checked>;
  name: FieldPath<Values>;
};

export function FormText<Values extends FieldValues, Checked>({
  form,
  name,
  ...box
}: Bound<Values, Checked, TextBoxOptions>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextBox
      onSubmitEditing={box.multiline ? undefined : form.submit}
      {...box}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface ParsedOptions extends TextBoxOptions {
  /** The value of an empty box. Without it, an empty box is refused. */
  whenEmpty?: null;
}

/** Keeps what was typed on screen, and what it means in the form. */
function FormParsed<Values extends FieldValues, Checked>({
  form,
  name,
  whenEmpty,
  parse,
  ...box
}: Bound<Values, Checked, ParsedOptions> & { parse: (typed: string) => unknown }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const [last, setLast] = useState<{ typed: string; value: unknown }>();

  function type(typed: string): void {
    // Text that can't be read becomes a value that no schema accepts, never a guess.
    const value = typed.trim() === '' && whenEmpty === null ? null : (parse(typed) ?? '');
    setLast({ typed, value });
    field.onChange(value);
    box.onChangeText?.(typed);
  }

  const shown =
    last && last.value === field.value
      ? last.typed
      : String(field.value ?? '').replace('.', decimalMark);
  return (
    <TextBox
      onSubmitEditing={form.submit}
      selectTextOnFocus
      {...box}
      ref={field.ref}
      value={shown}
      onChangeText={type}
      error={fieldState.error?.message}
    />
  );
}

/** Money, typed with a comma or a point. */
export function FormAmount<Values extends FieldValues, Checked>(
  options: Bound<Values, Checked, ParsedOptions>,
): ReactNode {
  return (
    <FormParsed
      inputMode="decimal"
      {...options}
      parse={(typed) => readTypedAmount(typed, thousandsMark)}
    />
  );
}

const readNumber = (typed: string): number | null =>
  /^\s*-?\d+([.,]\d{0,2})?\s*$/.test(typed) ? Number(typed.replace(',', '.')) : null;

export function FormNumber<Values extends FieldValues, Checked>(
  options: Bound<Values, Checked, ParsedOptions>,
): ReactNode {
  return <FormParsed inputMode="numeric" {...options} parse={readNumber} />;
}

export function FormDay<Values extends FieldValues, Checked>({
  form,
  name,
  ...picker
}: Bound<Values, Checked, DayPickerOptions>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DayPicker
      {...picker}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormPicker<Values extends FieldValues, Checked>({
  form,
  name,
  ...picker
}: Bound<Values, Checked, PickerOptions<string>>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Picker<string>
      {...picker}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSegments<Values extends FieldValues, Checked>({
  form,
  name,
  choices,
  ...frame
}: Bound<Values, Checked, FieldOptions & { choices: readonly Choice[] }>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Segments<string>
        label={frame.label}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function FormOnOff<Values extends FieldValues, Checked>({
  form,
  name,
  ...toggle
}: Bound<Values, Checked, ToggleOptions>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame hideLabel label={toggle.label} error={fieldState.error?.message}>
      <OnOff {...toggle} value={Boolean(field.value)} onChange={field.onChange} />
    </FieldFrame>
  );
}
