import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { TextBox } from '@/components/ui/TextBox';
import { useKeyShortcut } from '@/lib/use-key-shortcut';

/** The top bar's search. "/" jumps to it. */
export function OrderFinder(): ReactNode {
  const box = useRef<TextInput>(null);
  const [words, setWords] = useState('');
  useKeyShortcut('/', () => box.current?.focus());

  function find(): void {
    if (words.trim()) router.push({ pathname: '/orders', params: { q: words.trim() } });
    setWords('');
  }

  return (
    <TextBox
      ref={box}
      hideLabel
      role="searchbox"
      label="Find an order"
      placeholder="Order number or patient reference"
      autoCapitalize="none"
      value={words}
      onChangeText={setWords}
      onSubmitEditing={find}
      leading={<Icon name="search-outline" size={18} paint="softInk" />}
      trailing={<Badge label="/" />}
    />
  );
}
