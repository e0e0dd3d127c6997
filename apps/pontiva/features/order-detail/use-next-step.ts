import { afterStep } from '@pontiva/domain/order-flow';
import type { Order } from '@pontiva/queries/models';
import { useDeliverOrder, useResumeOrder } from '@pontiva/queries/orders';
import type { ButtonOptions } from '@/components/ui/Button';
import { askFirst } from '@/lib/feedback';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useStageName } from '../catalogue/use-stage-name';
import { deliveryQuestion } from '../deliveries/delivery-question';
import { useMoveOrder } from '../offline/moves';
import { openOrderForm } from '../orders/open-order';
import type { SheetOpener } from '../orders/order-sheet';
import { ifBrief } from '../orders/order-words';
import { showingResult, useIsInStep } from '../orders/order-writes';
import { BackFromTryInSheet } from '../rework/try-in-sheets';

/** The one button that takes the order onward, for those who may press it. */
export function useNextStep(order: Order, opening: SheetOpener): ButtonOptions | undefined {
  const [{ member }, formats, nameOf] = [useIdentity(), useFormats(), useStageName()];
  const [move, inStep] = [useMoveOrder(), useIsInStep(order)];
  const [resume, deliver] = [useResumeOrder(showingResult), useDeliverOrder(showingResult)];
  const asSeen = { id: order.id, data: { version: order.version } };

  async function askToDeliver(): Promise<void> {
    if (await askFirst(deliveryQuestion([order], formats))) deliver.mutate(asSeen);
  }

  if (member.role === 'client') return undefined;
  const next = afterStep(order, { kind: 'advance' });
  if (typeof next !== 'string') {
    const onPress = (): void => move(order, { kind: 'advance' });
    if (!next.stageId) return { label: 'Mark ready', icon: 'checkmark', onPress };
    return {
      label: `Move to ${ifBrief(nameOf(next.stageId)) ?? 'the next stage'}`,
      endIcon: 'arrow-forward',
      onPress,
    };
  }
  const cures: Partial<Record<typeof next, ButtonOptions>> = {
    order_needs_details: {
      label: 'Add details',
      icon: 'create-outline',
      onPress: () => openOrderForm(order),
    },
    order_on_hold: {
      label: 'Resume',
      icon: 'play',
      busy: resume.isPending,
      onPress: order.tryInReturnDate ? opening(BackFromTryInSheet) : () => resume.mutate(asSeen),
    },
    order_already_ready: {
      label: 'Mark delivered',
      icon: 'car-outline',
      busy: deliver.isPending,
      onPress: () => void askToDeliver(),
    },
  };
  const cure = cures[next];
  return cure && { ...cure, disabled: !inStep };
}
