import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { ChoiceList, type Choice } from './ChoiceList';
import { Popover } from './Popover';

interface ChoiceChipOptions<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: string | undefined;
  onChange: (value: Value | undefined) => void;
  /** The choice that clears it. */
  noneLabel?: string;
  count?: number;
}

/** A filter that opens a list, and shows what was chosen. */
export function ChoiceChip<Value extends string>({
  label,
  choices,
  value,
  onChange,
  noneLabel = 'Any',
  count,
}: ChoiceChipOptions<Value>): ReactNode {
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <Popover
      title={label}
      opener={(opener) => (
        <Chip
          {...opener}
          aria-label={`${label}: ${chosen?.label ?? noneLabel}`}
          label={chosen?.label ?? label}
          count={count}
          chosen={Boolean(value)}
          endIcon="chevron-down"
        />
      )}
    >
      {(close) => (
        <ChoiceList<Value | ''>
          label={label}
          choices={[{ value: '', label: noneLabel }, ...choices]}
          value={chosen?.value ?? ''}
          onChange={(next) => {
            close();
            onChange(next || undefined);
          }}
        />
      )}
    </Popover>
  );
}
