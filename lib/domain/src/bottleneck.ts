interface StageLoad {
  /** How many orders are in the stage now. */
  orders: number;
  averageHours: number;
}

const mostOrdersWithoutQueue = 3;

/** The slowest of the stages that hold more than three orders. The fuller one settles a tie. */
export function bottleneckOf<Stage extends StageLoad>(stages: readonly Stage[]): Stage | undefined {
  return stages
    .filter(({ orders }) => orders > mostOrdersWithoutQueue)
    .sort(
      (first, second) => second.averageHours - first.averageHours || second.orders - first.orders,
    )[0];
}
