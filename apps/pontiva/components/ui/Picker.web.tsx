import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { ChoiceList } from './ChoiceList';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { faceOf, type PickerOptions } from './picker-face';
import { Popover } from './Popover';
import { Tappable } from './Tappable';

// The phone's dropdown has no roles or arrow keys in a browser.
export function Picker<Value extends string>(options: PickerOptions<Value>): ReactNode {
  const { label, onChange, error, disabled, ref } = options;
  const { choices, filled, words, spoken } = faceOf(options);
  const styles = useFieldStyles();
  return (
    <FieldFrame {...options}>
      <Popover
        ref={ref}
        title={label}
        opener={(opener) => (
          <Tappable
            {...opener}
            aria-haspopup="listbox"
            aria-label={spoken}
            disabled={disabled}
            style={[styles.box, Boolean(error) && styles.wrong, disabled && styles.locked]}
          >
            <AppText
              grow
              numberOfLines={1}
              paint={filled ? 'ink' : 'softInk'}
              style={{ marginVertical: 8 }}
            >
              {words}
            </AppText>
            <Icon name="chevron-down" size={16} paint="softInk" />
          </Tappable>
        )}
      >
        {(close) => (
          <ChoiceList
            {...options}
            choices={choices}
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
