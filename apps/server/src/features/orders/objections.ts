/** Why an order is not taken, in the same words whether it is typed or imported. */
export const objections = {
  archivedClient: 'This client is archived, so it can have no new orders.',
  archivedService: 'That service is no longer offered.',
  totalTooHigh: "An order's total can be at most 9,999,999,999.99.",
};
