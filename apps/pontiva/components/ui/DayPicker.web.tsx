import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { textStyles, touchTarget } from '@/constants/tokens';
import { usePalette } from '@/lib/theme';
import type { DayPickerOptions } from './DayPicker';
import { FieldFrame, useFieldStyles } from './FieldFrame';

export function DayPicker({ value, onChange, earliest, ...field }: DayPickerOptions): ReactNode {
  const [styles, palette] = [useFieldStyles(), usePalette()];
  // While a date is half typed the input reports none, and must not be overwritten.
  const [typed, setTyped] = useState<string>();
  const { fontFamily, fontSize } = textStyles.body;
  return (
    <FieldFrame {...field}>
      <View
        style={[
          styles.box,
          typed !== undefined && styles.focused,
          Boolean(field.error) && styles.wrong,
          field.disabled && styles.locked,
        ]}
      >
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          disabled={field.disabled}
          min={earliest}
          max="2199-12-31"
          value={typed ?? value ?? ''}
          onFocus={() => setTyped(value ?? '')}
          onBlur={() => setTyped(undefined)}
          onChange={({ target }) => {
            setTyped(target.value);
            onChange(target.value || null);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            height: touchTarget - 2,
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            color: palette.ink,
            fontFamily,
            fontSize,
          }}
        />
      </View>
    </FieldFrame>
  );
}
