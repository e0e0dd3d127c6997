import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textStyles, touchTarget } from '@/constants/tokens';
import { useFormats } from '@/lib/format';
import { useTextScale } from '@/lib/text-size';
import { usePalette } from '@/lib/theme';
import { AppText } from './AppText';
import type { DayPickerOptions } from './DayPicker';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';

const resting = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, minHeight: 0, borderWidth: 0, pointerEvents: 'none' },
});

export function DayPicker({
  value,
  onChange,
  earliest,
  ref,
  ...field
}: DayPickerOptions): ReactNode {
  const [styles, palette, { dayInField }] = [useFieldStyles(), usePalette(), useFormats()];
  const input = useRef<HTMLInputElement>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
  // While a date is half typed the input reports none, and must not be overwritten.
  const [typed, setTyped] = useState<string>();
  const [{ fontFamily, fontSize, lineHeight }, scale] = [textStyles.body, useTextScale()];
  return (
    <FieldFrame {...field}>
      <View
        style={[
          styles.box,
          typed !== undefined && styles.focused,
          Boolean(field.error) && [styles.wrong, typed !== undefined && styles.wrongAndFocused],
          field.disabled && styles.locked,
        ]}
      >
        <input
          ref={input}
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
            // Firefox lets a year run past four digits.
            onChange(/^\d{4}-/.test(target.value) ? target.value : null);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            height: Math.max(touchTarget - 2, lineHeight * scale + 16),
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            color: palette.ink,
            fontFamily,
            fontSize: fontSize * scale,
          }}
        />
        {typed === undefined && !field.disabled ? (
          // At rest it names the weekday, which a browser's own field leaves out.
          <View aria-hidden style={[styles.box, resting.cover]}>
            <AppText grow numberOfLines={1} paint={value ? 'ink' : 'softInk'}>
              {value ? dayInField(value) : 'Choose'}
            </AppText>
            <Icon name="calendar-outline" size={18} paint="softInk" />
          </View>
        ) : null}
      </View>
    </FieldFrame>
  );
}
