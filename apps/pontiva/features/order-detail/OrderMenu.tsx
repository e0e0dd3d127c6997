import { mayTake } from '@pontiva/domain/order-flow';
import type { Order } from '@pontiva/queries/models';
import { router } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { useIdentity } from '@/lib/login/state';
import { useIsWide } from '@/lib/theme';
import { MoveSheet } from '../orders/MoveSheet';
import { openOrderForm } from '../orders/open-order';
import { CancelSheet } from './CancelSheet';
import { HoldSheet } from './HoldSheet';
import type { OrderSheetOptions } from './order-sheet';
import { useIsInStep } from './order-writes';

type OrderSheet = ComponentType<OrderSheetOptions>;

/** Everything that can be done with the order, other than its next step. */
export function OrderMenu({ order }: { order: Order }): ReactNode {
  const isStaff = useIdentity().member.role !== 'client';
  const [wide, disabled] = [useIsWide(), !useIsInStep(order)];
  const [opened, setOpened] = useState<{ Sheet: OrderSheet }>();
  const opening = (Sheet: OrderSheet) => () => setOpened({ Sheet });
  const isOpen = mayTake(order, { kind: 'cancel' });
  const movable = order.route.some((stageId) => mayTake(order, { kind: 'move', stageId }));

  return (
    <>
      <ActionMenu
        outlined={wide}
        actions={[
          isStaff &&
            movable && { label: 'Move to…', icon: 'swap-horizontal', onPress: opening(MoveSheet) },
          isStaff &&
            isOpen && {
              label: 'Edit order',
              icon: 'create-outline',
              disabled,
              onPress: () => openOrderForm(order),
            },
          isStaff &&
            mayTake(order, { kind: 'hold' }) && {
              label: 'Put on hold',
              icon: 'pause-circle-outline',
              disabled,
              onPress: opening(HoldSheet),
            },
          order.units > 0 && {
            label: 'Repeat order',
            icon: 'copy-outline',
            onPress: () => router.push(`/orders/new?repeat=${order.id}`),
          },
          isStaff && {
            label: 'Open client',
            icon: 'business-outline',
            onPress: () => router.push(`/clients/${order.clientId}`),
          },
          (isStaff ? isOpen : order.status === 'received') && {
            label: 'Cancel order',
            icon: 'close-circle-outline',
            destructive: true,
            disabled,
            onPress: opening(CancelSheet),
          },
        ]}
      />
      {opened && <opened.Sheet order={order} onClose={() => setOpened(undefined)} />}
    </>
  );
}
