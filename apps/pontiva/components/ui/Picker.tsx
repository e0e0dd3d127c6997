import { useState, type ReactNode } from 'react';
import { Dropdown } from 'react-native-element-dropdown';
import { corner } from '@/constants/tokens';
import { dotted } from '@/lib/format';
import { usePalette } from '@/lib/theme';
import { choicesMatching, searchPromptOf, type Choice, type ChoiceListOptions } from './ChoiceList';
import { FieldFrame, useFieldStyles, type FieldOptions } from './FieldFrame';

export interface PickerOptions<Value extends string>
  extends FieldOptions, ChoiceListOptions<Value> {
  placeholder?: string;
}

/** A field that chooses one of many, with search. */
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
  const [styles, palette] = [useFieldStyles(), usePalette()];
  const [typed, setTyped] = useState('');
  const unlisted =
    acceptsTyped && value && !choices.some((choice) => choice.value === value)
      ? [{ value, label: value }]
      : [];
  const all = [...unlisted, ...choices];
  const chosen = all.find((choice) => choice.value === value);
  const offered = choicesMatching({ ...options, choices: all }, typed);
  return (
    <FieldFrame {...options}>
      <Dropdown
        accessibilityLabel={`${label}: ${chosen?.label ?? placeholder}`}
        searchPlaceholderTextColor={palette.softInk}
        data={offered.map((choice) => ({
          value: choice.value,
          label: dotted(choice.label, choice.detail),
        }))}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(choice: Choice<Value>) => onChange(choice.value)}
        placeholder={placeholder}
        disable={disabled}
        search
        searchPlaceholder={searchPromptOf(options)}
        searchQuery={() => true}
        onChangeText={setTyped}
        onBlur={() => setTyped('')}
        autoScroll={false}
        style={[
          styles.box,
          { flexDirection: 'column', alignItems: 'stretch' },
          Boolean(error) && styles.wrong,
        ]}
        containerStyle={{
          backgroundColor: palette.card,
          borderColor: palette.line,
          borderRadius: corner.field,
        }}
        activeColor={palette.brandWash}
        iconColor={palette.softInk}
        placeholderStyle={styles.faintWords}
        selectedTextStyle={styles.words}
        itemTextStyle={styles.words}
        inputSearchStyle={styles.words}
      />
    </FieldFrame>
  );
}
