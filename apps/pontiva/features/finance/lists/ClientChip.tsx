import type { ReactNode } from 'react';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useUrlValues } from '@/lib/navigation';
import { useClientChoices } from '../../clients/use-client-choices';

export function ClientChip(): ReactNode {
  const [{ clientId }, setUrl] = useUrlValues<'clientId'>();
  const choices = useClientChoices({ archivedToo: true });
  return (
    <ChoiceChip
      label="Client"
      choices={choices}
      value={clientId}
      onChange={(chosen) => setUrl({ clientId: chosen })}
    />
  );
}
