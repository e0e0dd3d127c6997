import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { useIdentity } from '@/lib/login/state';
import { OwnEmailSheet } from './OwnEmailSheet';
import { OwnNameSheet, OwnPasswordSheet } from './ProfileSheets';

const sheets = { name: OwnNameSheet, email: OwnEmailSheet, password: OwnPasswordSheet };

export function AccountGroup(): ReactNode {
  const { member, account } = useIdentity();
  const [editing, setEditing] = useState<keyof typeof sheets>();
  const OpenSheet = editing && sheets[editing];
  return (
    <Card flush title="Account">
      <ItemRow
        leading={<Avatar name={member.displayName} size={40} />}
        title="Name"
        caption={member.displayName}
        onPress={() => setEditing('name')}
      />
      <ItemRow
        icon="mail-outline"
        title="E-mail"
        caption={account.email}
        onPress={() => setEditing('email')}
      />
      <ItemRow
        icon="key-outline"
        title="Password"
        caption="Choose a new one"
        onPress={() => setEditing('password')}
      />
      <ItemRow
        icon="phone-portrait-outline"
        title="Signed-in devices"
        caption="See them, and sign any out"
        onPress={() => router.push('/settings/devices')}
      />
      <ItemRow
        icon="swap-horizontal-outline"
        title="Your labs"
        caption="Switch to another, or join one"
        onPress={() => router.push('/settings/labs')}
      />
      {OpenSheet && <OpenSheet onClose={() => setEditing(undefined)} />}
    </Card>
  );
}
