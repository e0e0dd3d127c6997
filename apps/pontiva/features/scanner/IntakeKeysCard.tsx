import type { IntakeKey } from '@pontiva/queries/models';
import { listIntakeKeys, useRevokeIntakeKey } from '@pontiva/queries/scanner';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { useEveryPage } from '@/lib/cache/paging';
import { askFirst } from '@/lib/feedback';
import { useFormats } from '@/lib/format';
import { IntakeKeySheet } from './IntakeKeySheet';

function IntakeKeyRow({ id, name, createdAt }: IntakeKey): ReactNode {
  const [{ moment }, revoke] = [useFormats(), useRevokeIntakeKey()];
  async function askToRevoke(): Promise<void> {
    const agreed = await askFirst({
      title: `Revoke the key of ${name}?`,
      text: 'The program can send no more scans until it has a new key.',
      yes: 'Revoke',
      destructive: true,
    });
    if (agreed) revoke.mutate({ id });
  }
  return (
    <ItemRow
      icon="key-outline"
      title={name}
      caption={`Made ${moment(createdAt)}`}
      trailing={
        <Button
          kind="plain"
          label="Revoke"
          aria-label={`Revoke ${name}`}
          busy={revoke.isPending}
          onPress={() => void askToRevoke()}
        />
      }
    />
  );
}

export function IntakeKeysCard(): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <Card
      flush
      title="Intake keys"
      action={<Button kind="plain" icon="add" label="New key" onPress={() => setAdding(true)} />}
    >
      <Loaded query={useEveryPage(['/scanner/keys'], (paging) => listIntakeKeys(paging))}>
        {(keys) =>
          keys.length > 0 ? (
            keys.map((key) => <IntakeKeyRow key={key.id} {...key} />)
          ) : (
            <ItemRow
              icon="key-outline"
              title="No keys"
              caption="A key lets another program send scans to the lab, and do nothing else."
            />
          )
        }
      </Loaded>
      {adding && <IntakeKeySheet onClose={() => setAdding(false)} />}
    </Card>
  );
}
