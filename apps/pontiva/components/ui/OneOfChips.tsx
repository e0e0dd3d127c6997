import type { ReactNode } from 'react';
import { Chip } from './Chip';
import type { Choice } from './ChoiceList';

interface OneOfChipsOptions<Value extends string> {
  choices: readonly Choice<Value>[];
  value: string | null | undefined;
  onChange: (value: Value) => void;
}

/** A chip for each choice, of which one is chosen at a time. */
export function OneOfChips<Value extends string>({
  choices,
  value,
  onChange,
}: OneOfChipsOptions<Value>): ReactNode {
  return choices.map((choice) => (
    <Chip
      key={choice.value}
      label={choice.label}
      chosen={choice.value === value}
      onPress={() => onChange(choice.value)}
    />
  ));
}
