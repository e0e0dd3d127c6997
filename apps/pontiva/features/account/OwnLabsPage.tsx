import { useReopenOwnLab } from '@pontiva/queries/account';
import type { OwnLab } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { useIdentity } from '@/lib/login/state';
import { roleInWords } from '../team/role-words';
import { useErasureDay } from './use-erasure-day';
import { useLabSwitch, useOwnLabs } from './use-own-labs';

function WayIntoLab({ id, name, closedAt }: OwnLab): ReactNode {
  const [{ lab }, switching, reopening] = [useIdentity(), useLabSwitch(), useReopenOwnLab()];
  if (id === lab.id) return <Badge label="You are here" tone="done" />;
  if (closedAt)
    return (
      <Button
        kind="plain"
        label="Reopen"
        aria-label={`Reopen ${name}`}
        busy={reopening.isPending}
        onPress={() => reopening.mutate({ id })}
      />
    );
  return (
    <Button
      kind="plain"
      label="Switch"
      aria-label={`Switch to ${name}`}
      busy={switching.isPending}
      onPress={() => switching.mutate(id)}
    />
  );
}

function OwnLabRow(lab: OwnLab): ReactNode {
  const erasureDay = useErasureDay(lab.closedAt);
  return (
    <ItemRow
      leading={<Avatar name={lab.name} size={40} />}
      title={lab.name}
      caption={lab.closedAt ? `Closed. It will be erased on ${erasureDay}.` : roleInWords(lab)}
      trailing={<WayIntoLab {...lab} />}
    />
  );
}

export function OwnLabsPage(): ReactNode {
  return (
    <Page
      narrow
      parent="/settings"
      title="Your labs"
      subtitle="One login, with each lab kept apart."
    >
      <Loaded query={useOwnLabs()}>
        {(labs) => (
          <Card flush>
            {labs.map((lab) => (
              <OwnLabRow key={lab.id} {...lab} />
            ))}
            <ItemRow
              icon="add"
              title="Join another lab"
              caption="With its invite code"
              onPress={() => router.push('/join')}
            />
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
