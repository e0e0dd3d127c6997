import { useReadDashboard } from '@pontiva/queries/dashboard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { stepAfter } from './first-steps';

/** Until a lab's first order, it leads on from a step that has been taken. */
export function NextStepNotice({ after }: { after: 'service' | 'client' }): ReactNode {
  const taken = useReadDashboard({
    query: { enabled: ({ state }) => !state.data?.firstSteps.order },
  }).data?.firstSteps;
  if (!taken?.[after] || taken.order) return null;
  const { title, caption, icon, path } = stepAfter(taken);
  return (
    <Card flush>
      <ItemRow
        title={`Next: ${title.toLowerCase()}`}
        {...{ caption, icon }}
        onPress={() => router.push(path)}
      />
    </Card>
  );
}
