import * as api from '@pontiva/contract/operations/selections';
import { assign } from '../features/orders/assignment';
import { move, moveToStage, undoMove } from '../features/orders/moves';
import { deliver } from '../features/orders/statuses';
import { onEachOrder } from '../features/selections/selections';
import { write, type Route } from '../http/route';

export const routes: Route[] = [
  write(
    api.assignSelection,
    onEachOrder((context, order, { assigneeId }) => assign(context, order, assigneeId)),
  ),
  write(
    api.moveSelection,
    onEachOrder((context, order, { stageId }) =>
      stageId
        ? moveToStage(context, order, { stageId, version: order.version })
        : move(context, order, { kind: 'advance' }),
    ),
  ),
  write(api.undoSelectionMove, onEachOrder(undoMove)),
  write(api.deliverSelection, onEachOrder(deliver)),
];
