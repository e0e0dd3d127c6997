import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { OwnDataRow } from './OwnDataRow';

export function OwnDataGroup(): ReactNode {
  return (
    <Card flush title="Your data">
      <OwnDataRow />
      <ItemRow
        icon="trash-outline"
        title="Delete your account"
        caption="Have your name and e-mail erased"
        onPress={() => router.push('/settings/delete-account')}
      />
    </Card>
  );
}
