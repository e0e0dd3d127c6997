import type { Service } from '@pontiva/queries/models';
import { useDropService, useEditService } from '@pontiva/queries/services';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row, Rule } from '@/components/ui/Flex';
import { askFirst, flashToast } from '@/lib/feedback';

/** Archives, restores or deletes a service. */
export function ServiceWithdrawal({
  service: { id, name, archived },
  onDone,
}: {
  service: Service;
  onDone: () => void;
}): ReactNode {
  const finishing = (outcome: string): { onSuccess: () => void } => ({
    onSuccess: () => {
      onDone();
      flashToast({ text: `${name} was ${outcome}.` });
    },
  });
  const archiving = useEditService({ mutation: finishing(archived ? 'restored' : 'archived') });
  const dropping = useDropService({ mutation: finishing('deleted') });

  async function drop(): Promise<void> {
    const text = 'This is only possible if it has never been ordered.';
    if (await askFirst({ title: `Delete ${name}?`, text, yes: 'Delete', destructive: true }))
      dropping.mutate({ id });
  }

  return (
    <>
      <Rule />
      <Row wrap>
        <Button
          kind="outlined"
          icon="archive-outline"
          label={archived ? 'Restore' : 'Archive'}
          busy={archiving.isPending}
          onPress={() => archiving.mutate({ id, data: { archived: !archived } })}
        />
        <Button
          kind="danger"
          icon="trash-outline"
          label="Delete service"
          busy={dropping.isPending}
          onPress={() => void drop()}
        />
      </Row>
    </>
  );
}
