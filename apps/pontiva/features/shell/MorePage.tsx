import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { useIdentity } from '@/lib/login/state';
import { DestinationCount } from './DestinationCount';
import { behindMore } from './destinations';

export function MorePage(): ReactNode {
  const { member, lab } = useIdentity();
  return (
    <Page narrow title="More" subtitle={lab.name}>
      <Card flush>
        {behindMore(member.role).map((destination) => (
          <ItemRow
            key={destination.path}
            title={destination.label}
            icon={`${destination.icon}-outline`}
            trailing={<DestinationCount among={[destination]} />}
            onPress={() => router.push(destination.path)}
          />
        ))}
      </Card>
    </Page>
  );
}
