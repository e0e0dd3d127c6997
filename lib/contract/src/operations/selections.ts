import { reference } from '../inputs';
import { operation, staff } from '../operation';
import { ordersAsSeen, selectionOutcome } from '../schemas/selections';

const onEach = {
  method: 'post',
  roles: staff,
  body: ordersAsSeen,
  result: selectionOutcome,
} as const;

export const assignSelection = operation({
  ...onEach,
  path: '/selection/assign',
  summary: 'Give several orders to a member of staff, or to nobody',
  body: ordersAsSeen.extend({ assigneeId: reference().nullable() }),
});

export const moveSelection = operation({
  ...onEach,
  path: '/selection/move',
  summary: 'Move several orders to one stage, or without one each to its next',
  body: ordersAsSeen.extend({ stageId: reference('Choose a stage.').optional() }),
});

export const undoSelectionMove = operation({
  ...onEach,
  path: '/selection/undo',
  summary: "Take back several orders' moves of the last minute",
});

export const deliverSelection = operation({
  ...onEach,
  path: '/selection/deliver',
  summary: 'Deliver several ready orders, each with its own receivable',
});
