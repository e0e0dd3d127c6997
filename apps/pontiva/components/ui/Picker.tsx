import { useState, type ReactNode } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, gutter } from '@/constants/tokens';
import { themedStyles, usePalette } from '@/lib/theme';
import { choicesMatching, searchPromptOf, type Choice } from './ChoiceList';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { choiceInWords, faceOf, type PickerOptions } from './picker-face';

const widestList = 480;

const useStyles = themedStyles((palette) => ({
  box: { flexDirection: 'column', alignItems: 'stretch' },
  // Only the row of words answers to a tap, so it is made as high as the box.
  words: { paddingVertical: 11 },
  list: {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
  search: { borderColor: palette.line, borderRadius: corner.field },
}));

/** At the top of the screen. Under its field, where the library puts it, the keyboard would cover it. */
function useListPlace(): ViewStyle {
  const [window, insets] = [useWindowDimensions(), useSafeAreaInsets()];
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const [top, width] = [insets.top + gutter, Math.min(window.width - 2 * gutter, widestList)];
  const maxHeight = window.height - top - Math.max(keyboard, insets.bottom) - gutter;
  return { position: 'absolute', top, left: (window.width - width) / 2, width, maxHeight };
}

/** A field that chooses one of many, with search. */
export function Picker<Value extends string>(options: PickerOptions<Value>): ReactNode {
  const { value, onChange, error, disabled } = options;
  const { choices, words, spoken } = faceOf(options);
  const [styles, field, palette, place] = [
    useStyles(),
    useFieldStyles(),
    usePalette(),
    useListPlace(),
  ];
  const [typed, setTyped] = useState('');
  const offered = choicesMatching({ ...options, choices }, typed);
  return (
    <FieldFrame {...options}>
      <Dropdown
        accessibilityLabel={spoken}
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
        autoScroll={false}
        dropdownPosition="bottom"
        renderRightIcon={() => <Icon name="chevron-down" size={16} paint="softInk" />}
        selectedTextProps={{ numberOfLines: 1 }}
        style={[field.box, styles.box, Boolean(error) && field.wrong, disabled && field.locked]}
        containerStyle={[styles.list, place]}
        placeholderStyle={[field.faintWords, styles.words]}
        selectedTextStyle={[field.words, styles.words]}
        itemTextStyle={field.words}
        inputSearchStyle={[field.words, styles.search]}
        backgroundColor={palette.scrim}
        activeColor={palette.brandWash}
        iconColor={palette.softInk}
        searchPlaceholderTextColor={palette.softInk}
      />
    </FieldFrame>
  );
}
