import { closeOwnLab } from '@pontiva/queries/account';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/Placeholder';
import { useIdentity } from '@/lib/login/state';
import { ClosingFacts } from './ClosingFacts';
import { FinalStep } from './FinalStep';
import { useOwnLabs } from './use-own-labs';

export function CloseLabPage(): ReactNode {
  const { lab } = useIdentity();
  return (
    <Page narrow parent="/settings" title="Close the lab" subtitle={lab.name}>
      <ClosingFacts />
      <Loaded query={useOwnLabs()}>
        {(labs) =>
          labs.some(({ id, onlyAdmin }) => id === lab.id && onlyAdmin) ? (
            <FinalStep
              label="Close the lab"
              send={(confirmation) => closeOwnLab(confirmation)}
              farewell={`${lab.name} is closed.`}
            />
          ) : (
            <Notice
              text="The lab has other admins. Only its last admin can close it."
              action={
                <Button
                  kind="plain"
                  label="See the team"
                  onPress={() => router.push('/team?group=staff')}
                />
              }
            />
          )
        }
      </Loaded>
    </Page>
  );
}
