import { useId, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { largestTextScale, touchTarget } from '@/constants/tokens';
import { enlargedInBrowser, useTextScale } from '@/lib/text-size';
import { usePalette } from '@/lib/theme';
import { IconButton } from './Button';
import { FieldFrame, useFieldStyles, type FieldOptions } from './FieldFrame';

export interface TextBoxOptions extends FieldOptions, TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: touchTarget - 2, paddingVertical: 8 },
  tall: { minHeight: 80, textAlignVertical: 'top' },
  endButton: { marginRight: -12, marginVertical: -1 },
});

/** For an icon button at the end of a box. */
export const atBoxEnd = styles.endButton;

export function TextBox({
  label,
  hideLabel,
  hint,
  error,
  grow,
  disabled,
  leading,
  trailing,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...input
}: TextBoxOptions): ReactNode {
  const [field, palette, scale] = [useFieldStyles(), usePalette(), useTextScale()];
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, grow, noteId }}>
      <View
        style={[
          field.box,
          focused && field.focused,
          Boolean(error) && [field.wrong, focused && field.wrongAndFocused],
          disabled && field.locked,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-describedby={error || hint ? noteId : undefined}
          aria-invalid={Boolean(error)}
          readOnly={disabled}
          placeholderTextColor={palette.softInk}
          secureTextEntry={secureTextEntry && !revealed}
          maxFontSizeMultiplier={largestTextScale}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            field.words,
            styles.input,
            input.multiline && styles.tall,
            style,
            enlargedInBrowser([field.words, style], scale),
          ]}
        />
        {secureTextEntry && (
          <IconButton
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            paint="softInk"
            size={18}
            style={atBoxEnd}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}
