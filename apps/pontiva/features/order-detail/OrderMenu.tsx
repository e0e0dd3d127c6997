import { mayCancel, mayTake } from '@pontiva/domain/order-flow';
import type { Order } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { useIdentity } from '@/lib/login/state';
import { useIsWide } from '@/lib/theme';
import { MoveSheet } from '../orders/MoveSheet';
import { openOrderForm } from '../orders/open-order';
import type { SheetOpener } from '../orders/order-sheet';
import { useIsInStep } from '../orders/order-writes';
import { RemakeOrderSheet } from '../rework/RemakeOrderSheet';
import { RemakeRequestSheet } from '../rework/request-sheets';
import { SplitSheet } from '../rework/SplitSheet';
import { TryInSheet } from '../rework/try-in-sheets';
import { CancelSheet } from './CancelSheet';
import { HoldSheet } from './HoldSheet';

/** Everything that can be done with the order, other than its next step. */
export function OrderMenu({ order, opening }: { order: Order; opening: SheetOpener }): ReactNode {
  const { role } = useIdentity().member;
  const isStaff = role !== 'client';
  const [wide, disabled] = [useIsWide(), !useIsInStep(order)];
  const isOpen = mayTake(order, { kind: 'cancel' });
  const movable = order.route.some((stageId) => mayTake(order, { kind: 'move', stageId }));

  return (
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
        isStaff &&
          order.units > 0 &&
          mayTake(order, { kind: 'hold' }) && {
            label: 'Send for try-in',
            icon: 'paper-plane-outline',
            disabled,
            onPress: opening(TryInSheet),
          },
        isStaff &&
          isOpen &&
          order.lines.length > 1 && {
            label: 'Split order',
            icon: 'git-branch-outline',
            disabled,
            onPress: opening(SplitSheet),
          },
        order.status === 'delivered' && {
          label: isStaff ? 'Remake order' : 'Ask for a remake',
          icon: 'refresh-outline',
          disabled,
          onPress: opening(isStaff ? RemakeOrderSheet : RemakeRequestSheet),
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
        mayCancel(role, order.status) && {
          label: 'Cancel order',
          icon: 'close-circle-outline',
          destructive: true,
          disabled,
          onPress: opening(CancelSheet),
        },
      ]}
    />
  );
}
