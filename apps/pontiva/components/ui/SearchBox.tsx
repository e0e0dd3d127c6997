import { limits } from '@pontiva/contract/limits';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { atBoxEnd, TextBox, type TextBoxOptions } from './TextBox';

interface SearchBoxOptions extends Omit<TextBoxOptions, 'onChangeText'> {
  /** Called once typing pauses; with undefined when the box is empty. */
  onSearch: (words: string | undefined) => void;
}

const pauseMs = 150;

export function SearchBox({ value = '', onSearch, trailing, ...box }: SearchBoxOptions): ReactNode {
  const [unsent, setUnsent] = useState<string>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  if (unsent === value) setUnsent(undefined);

  function type(words: string): void {
    setUnsent(words);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(words || undefined), pauseMs);
  }

  const shown = unsent ?? value;
  return (
    <TextBox
      hideLabel
      role="searchbox"
      placeholder={box.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={limits.searchLength}
      {...box}
      value={shown}
      onChangeText={type}
      leading={<Icon name="search-outline" size={18} paint="softInk" />}
      trailing={
        shown ? (
          <IconButton
            label="Clear the search"
            icon="close-circle"
            size={18}
            paint="softInk"
            style={atBoxEnd}
            onPress={() => type('')}
          />
        ) : (
          trailing
        )
      }
    />
  );
}
