import { limits } from '@pontiva/contract/limits';
import { orderIdOnTicket } from '@pontiva/domain/tickets';
import { listOrders } from '@pontiva/queries/orders';
import { router, usePathname } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { TextBox } from '@/components/ui/TextBox';
import { useIdentity } from '@/lib/login/state';
import { useKeyShortcut, useSlashShortcut } from '@/lib/use-key-shortcut';
import { readerPath } from '../tickets/ReadTicketButton';

/** Opens the one order that matches exactly. Otherwise the list shows what was found, or why not. */
async function goToMatches(q: string): Promise<void> {
  const exact = await listOrders({ q, exact: true, limit: 2 }).catch(() => undefined);
  const [match, another] = exact?.items ?? [];
  if (match && !another) router.navigate(`/orders/${match.id}`);
  else router.push({ pathname: '/orders', params: { q } });
}

/** The top bar's search. "/" jumps to it, and so does a desk scanner, by the slash in a ticket's code. */
export function OrderFinder(): ReactNode {
  const box = useRef<TextInput>(null);
  const [words, setWords] = useState('');
  const isStaff = useIdentity().member.role !== 'client';
  const shortcut = useSlashShortcut();
  useKeyShortcut('/', () => box.current?.focus(), usePathname() !== readerPath);

  function find(typed: string): void {
    const orderId = orderIdOnTicket(typed);
    if (orderId) router.navigate(`/orders/${orderId}`);
    else if (typed) void goToMatches(typed.slice(0, limits.searchLength));
    setWords('');
  }

  return (
    <TextBox
      ref={box}
      hideLabel
      role="searchbox"
      label="Find an order"
      placeholder={
        isStaff
          ? 'Order number, patient reference, or scan a ticket'
          : 'Order number or patient reference'
      }
      autoCapitalize="none"
      value={words}
      onChangeText={setWords}
      onSubmitEditing={({ nativeEvent }) => find(nativeEvent.text.trim())}
      leading={<Icon name="search-outline" size={18} paint="softInk" />}
      trailing={shortcut.on && <Badge label="/" />}
    />
  );
}
