import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { useIdentity } from '@/lib/login/state';

export const readerPath = '/read-ticket';

export function ReadTicketButton(): ReactNode {
  if (useIdentity().member.role === 'client') return null;
  return (
    <IconButton
      label="Read a ticket"
      icon="qr-code-outline"
      onPress={() => router.navigate(readerPath)}
    />
  );
}
