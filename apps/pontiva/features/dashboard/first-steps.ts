import type { FirstSteps } from '@pontiva/queries/models';

export const setUpSteps = [
  {
    adds: 'service',
    title: 'Add a service',
    caption: 'Its price, lead time and stages',
    icon: 'construct-outline',
    path: '/services',
  },
  {
    adds: 'client',
    title: 'Add a client',
    caption: 'A clinic that sends you work',
    icon: 'business-outline',
    path: '/clients?add=true',
  },
  {
    adds: 'team',
    title: 'Invite your team',
    caption: 'Technicians and clinics join by code',
    icon: 'people-outline',
    path: '/team?add=true',
  },
] as const;

export const firstOrder = {
  title: 'Create your first order',
  caption: 'The client, the work and the teeth',
  icon: 'add-circle-outline',
  path: '/orders/new',
} as const;

/** A lab of one has nobody to invite, so that step never stands before the first order. */
export function stepAfter(taken: FirstSteps): (typeof setUpSteps)[number] | typeof firstOrder {
  return setUpSteps.find(({ adds }) => adds !== 'team' && !taken[adds]) ?? firstOrder;
}
