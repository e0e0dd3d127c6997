import { isMade, stagesBehind } from '@pontiva/domain/board';
import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { StepDashes } from '@/components/ui/Progress';

export function OrderDashes({ order }: { order: OrderSummary }): ReactNode {
  const steps = Math.max(1, order.route.length);
  const passed = isMade(order) ? steps : stagesBehind(order);
  return <StepDashes steps={steps} passed={passed} underWay={order.stageId !== null} />;
}
