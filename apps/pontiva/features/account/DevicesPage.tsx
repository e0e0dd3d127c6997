import { listDevices, useDismissDevice, useDismissOtherDevices } from '@pontiva/queries/account';
import type { SignedInDevice } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Loaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { useEveryPage } from '@/lib/cache/paging';
import { useFormats } from '@/lib/format';
import { useIsWide } from '@/lib/theme';

function DeviceRow({ id, name, current, signedInAt, lastUsedAt }: SignedInDevice): ReactNode {
  const [{ moment }, dismissal] = [useFormats(), useDismissDevice()];
  return (
    <ItemRow
      icon={/iOS|Android/.test(name) ? 'phone-portrait-outline' : 'desktop-outline'}
      title={name}
      caption={current ? `Signed in ${moment(signedInAt)}` : `Last used ${moment(lastUsedAt)}`}
      trailing={
        current ? (
          <Badge label="This device" tone="done" />
        ) : (
          <Button
            kind="plain"
            label="Sign out"
            aria-label={`Sign out ${name}`}
            busy={dismissal.isPending}
            onPress={() => dismissal.mutate({ id })}
          />
        )
      }
    />
  );
}

export function DevicesPage(): ReactNode {
  const devices = useEveryPage(['/me/devices'], (paging) => listDevices(paging));
  const [dismissal, wide] = [useDismissOtherDevices(), useIsWide()];
  return (
    <Page
      narrow
      parent="/settings"
      title="Signed-in devices"
      subtitle="Sign out any that you don't know."
    >
      <Loaded query={devices}>
        {(all) => (
          <>
            <Card flush>
              {all.map((device) => (
                <DeviceRow key={device.id} {...device} />
              ))}
            </Card>
            {all.length > 1 && (
              <Row>
                <Button
                  grow={!wide}
                  kind="outlined"
                  label="Sign out all other devices"
                  busy={dismissal.isPending}
                  onPress={() => dismissal.mutate()}
                />
              </Row>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
