import { useState, type ReactNode } from 'react';
import { Dropdown } from 'react-native-element-dropdown';
import { corner } from '@/constants/tokens';
import { usePalette } from '@/lib/theme';
import { choicesMatching, searchPromptOf, type Choice, type ChoiceListOptions } from './ChoiceList';
import { FieldFrame, useFieldStyles, type FieldOptions } from './FieldFrame';
import { choiceInWords, faceOf, type PickerOptions } from './picker-face';

/** A field that chooses one of many, with search. */
export function Picker<Value extends string>(options: PickerOptions<Value>): ReactNode {
  const { value, onChange, error, disabled } = options;
  const { choices, words, spoken } = faceOf(options);
  const [styles, palette] = [useFieldStyles(), usePalette()];
  const [typed, setTyped] = useState('');
  const offered = choicesMatching({ ...options, choices }, typed);
  return (
    <FieldFrame {...options}>
      <Dropdown
        accessibilityLabel={spoken}
        searchPlaceholderTextColor={palette.softInk}
        data={offered.map((choice) => ({ value: choice.value, label: choiceInWords(choice) }))}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(choice: Choice<Value>) => onChange(choice.value)}
        placeholder={words}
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
