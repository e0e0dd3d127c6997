import { router } from 'expo-router';
import { useIdentity } from '@/lib/login/state';

/** Opens an entry at the address that it has for the viewer's role. */
export function useOpenEntry(): (entry: { id: string }) => void {
  const folder = useIdentity().member.role === 'client' ? '/invoices' : '/finance/entries';
  return ({ id }) => router.navigate(`${folder}/${id}`);
}
