import type { ReactNode } from 'react';
import { dotted } from '@/lib/format';
import { AppText } from './AppText';
import { ChoiceList } from './ChoiceList';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import type { PickerOptions } from './Picker';
import { Popover } from './Popover';
import { Tappable } from './Tappable';

// The phone's dropdown has no roles or arrow keys in a browser.
export function Picker<Value extends string>(options: PickerOptions<Value>): ReactNode {
  const {
    label,
    choices,
    value,
    onChange,
    placeholder = 'Choose',
    acceptsTyped,
    error,
    disabled,
  } = options;
  const styles = useFieldStyles();
  const chosen = choices.find((choice) => choice.value === value);
  const shown = chosen ? dotted(chosen.label, chosen.detail) : acceptsTyped && value;
  return (
    <FieldFrame {...options}>
      <Popover
        title={label}
        opener={(opener) => (
          <Tappable
            {...opener}
            aria-haspopup="listbox"
            aria-label={`${label}: ${shown || placeholder}`}
            disabled={disabled}
            style={[styles.box, Boolean(error) && styles.wrong, disabled && styles.locked]}
          >
            <AppText grow numberOfLines={1} paint={shown ? 'ink' : 'softInk'}>
              {shown || placeholder}
            </AppText>
            <Icon name="chevron-down" size={16} paint="softInk" />
          </Tappable>
        )}
      >
        {(close) => (
          <ChoiceList
            {...options}
            onChange={(next) => {
              close();
              onChange(next);
            }}
          />
        )}
      </Popover>
    </FieldFrame>
  );
}
