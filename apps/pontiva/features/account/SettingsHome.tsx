import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Button } from '@/components/ui/Button';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useIdentity } from '@/lib/login/state';
import { useIsWide } from '@/lib/theme';
import { signOutOfDevice } from '../offline/sign-out';
import { roleInWords } from '../team/role-words';
import { AccountGroup } from './AccountGroup';
import { AdminGroup } from './AdminGroup';
import { OwnDataGroup } from './OwnDataGroup';
import { PreferencesGroup } from './PreferencesGroup';

const signOutButton = (
  <Button kind="outlined" icon="log-out-outline" label="Sign out" onPress={signOutOfDevice} />
);

export function SettingsHome(): ReactNode {
  const [{ member, lab }, wide] = [useIdentity(), useIsWide()];
  const isAdmin = member.role === 'admin';
  return (
    <Page
      title="Settings"
      subtitle={`${roleInWords(member)} at ${lab.name}`}
      actions={wide && signOutButton}
    >
      <TwoColumns>
        <>
          <AccountGroup />
          {isAdmin && <PreferencesGroup />}
        </>
        <>
          {isAdmin ? <AdminGroup /> : <PreferencesGroup />}
          <OwnDataGroup />
          {!wide && signOutButton}
        </>
      </TwoColumns>
    </Page>
  );
}
