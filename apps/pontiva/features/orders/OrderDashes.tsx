import { columnOf } from '@pontiva/domain/board';
import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { StepDashes } from '@/components/ui/Progress';

export function OrderDashes({ order }: { order: OrderSummary }): ReactNode {
  const { route, stageId, status } = order;
  const steps = Math.max(1, route.length);
  if (stageId) return <StepDashes steps={steps} passed={route.indexOf(stageId)} underWay />;
  const made = status === 'delivered' || columnOf(order) === 'ready';
  return <StepDashes steps={steps} passed={made ? steps : 0} />;
}
