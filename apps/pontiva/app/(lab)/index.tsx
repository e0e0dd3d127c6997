import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { menuFor } from '@/features/shell/destinations';
import { useIdentity } from '@/lib/login/state';

export default function ToOwnHome(): ReactNode {
  return <Redirect href={menuFor[useIdentity().member.role].tabs[0].path} />;
}
