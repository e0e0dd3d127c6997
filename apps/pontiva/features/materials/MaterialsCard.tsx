import { hasDeviceStatement } from '@pontiva/domain/rework';
import { useStrikeMaterial } from '@pontiva/queries/materials';
import type { Order, UsedMaterial } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { useIsOnline } from '@/lib/connection';
import { useIdentity } from '@/lib/login/state';
import type { SheetOpener } from '../orders/order-sheet';
import { MaterialSheet } from './MaterialSheet';

function LotMenu({ id, lot }: UsedMaterial): ReactNode {
  const [strike, online] = [useStrikeMaterial(), useIsOnline()];
  return (
    <ActionMenu
      label={`Actions for lot ${lot}`}
      actions={[
        {
          label: 'Orders with this lot',
          icon: 'search-outline',
          onPress: () => router.push({ pathname: '/lots', params: { q: lot } }),
        },
        {
          label: 'Remove from order',
          icon: 'trash-outline',
          destructive: true,
          disabled: !online || strike.isPending,
          onPress: () => strike.mutate({ id }),
        },
      ]}
    />
  );
}

export function MaterialsCard({
  order,
  opening,
}: {
  order: Order;
  opening: SheetOpener;
}): ReactNode {
  const { role } = useIdentity().member;
  const [isStaff, stated] = [role !== 'client', hasDeviceStatement(order, role)];
  if (!stated && order.materials.length === 0) return null;
  const add = isStaff && (
    <Button
      kind="plain"
      label="Add"
      aria-label="Add material"

      onPress={opening(MaterialSheet)}
    />
  );
  return (
    <Card title="Materials" action={add}>
      {order.materials.map((used) => (
        <Row key={used.id}>
          <Column grow gap={0}>
            <AppText variant="strong">{used.material}</AppText>
            <AppText selectable variant="caption" paint="softInk">
              Lot {used.lot}
            </AppText>
          </Column>
          {isStaff && <LotMenu {...used} />}
        </Row>
      ))}
      {order.materials.length === 0 && (
        <AppText paint="softInk">No lot numbers are recorded.</AppText>
      )}
      {stated && (
        <SaveFileButton
          label="Device statement"
          file={{
            path: `/orders/${order.id}/device-statement.pdf`,
            name: `device-statement-${order.number}.pdf`,
          }}
        />
      )}
    </Card>
  );
}
