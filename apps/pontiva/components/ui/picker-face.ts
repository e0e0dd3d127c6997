import { dotted } from '@/lib/format';
import type { Choice, ChoiceListOptions } from './ChoiceList';
import type { FieldOptions, FieldRef } from './FieldFrame';

export interface PickerOptions<Value extends string>
  extends FieldOptions, ChoiceListOptions<Value> {
  placeholder?: string;
  ref?: FieldRef;
}

interface PickerFace<Value extends string> {
  /** With a typed value that is not among them. */
  choices: readonly Choice<Value>[];
  filled: boolean;
  words: string;
  spoken: string;
}

export const choiceInWords = ({ label, detail }: Choice): string => dotted(label, detail);

/** What a closed picker shows and says, and what it offers once opened. */
export function faceOf<Value extends string>({
  label,
  choices,
  value,
  acceptsTyped,
  placeholder = 'Choose',
}: PickerOptions<Value>): PickerFace<Value> {
  const listed = choices.find((choice) => choice.value === value);
  const typed = !listed && acceptsTyped && value ? { value, label: value } : undefined;
  const chosen = listed ?? typed;
  const words = chosen ? choiceInWords(chosen) : placeholder;
  return {
    choices: typed ? [typed, ...choices] : choices,
    filled: chosen !== undefined,
    words,
    spoken: `${label}: ${words}`,
  };
}
