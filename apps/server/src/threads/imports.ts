import type { PlanOrFault, PlanRequest } from '../features/imports/planning/plan';

async function planImport(request: PlanRequest): Promise<PlanOrFault> {
  const { planOrFault } = await import('../features/imports/planning/plan');
  return planOrFault(request);
}

export const tasks = { planImport };
