import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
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
  const adminGroup = member.role === 'admin' && <AdminGroup />;
  return (
    <Page
      title="Settings"
      subtitle={`${roleInWords(member)} at ${lab.name}`}
      actions={wide && signOutButton}
    >
      {wide ? (
        <Row gap={16} align="flex-start">
          <Column gap={16} grow>
            <AccountGroup />
            <OwnDataGroup />
          </Column>
          <Column gap={16} grow>
            <PreferencesGroup />
            {adminGroup}
          </Column>
        </Row>
      ) : (
        <>
          <AccountGroup />
          <PreferencesGroup />
          {adminGroup}
          <OwnDataGroup />
          {signOutButton}
        </>
      )}
    </Page>
  );
}
