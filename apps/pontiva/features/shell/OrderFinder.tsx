import { listOrders } from '@pontiva/queries/orders';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { TextBox } from '@/components/ui/TextBox';
import { useKeyShortcut } from '@/lib/use-key-shortcut';

/** Opens the one order that matches exactly. Otherwise the list shows what was found, or why not. */
async function goToMatches(q: string): Promise<void> {
  const exact = await listOrders({ q, exact: true, limit: 2 }).catch(() => undefined);
  const [match, another] = exact?.items ?? [];
  if (match && !another) router.navigate(`/orders/${match.id}`);
  else router.push({ pathname: '/orders', params: { q } });
}

/** The top bar's search. "/" jumps to it. */
export function OrderFinder(): ReactNode {
  const box = useRef<TextInput>(null);
  const [words, setWords] = useState('');
  useKeyShortcut('/', () => box.current?.focus());

  function find(): void {
    if (words.trim()) void goToMatches(words.trim());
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
      maxLength={100}
      value={words}
      onChangeText={setWords}
      onSubmitEditing={find}
      leading={<Icon name="search-outline" size={18} paint="softInk" />}
      trailing={<Badge label="/" />}
    />
  );
}
