import * as api from '@pontiva/contract/operations/rework';
import { onOrder } from '../features/orders/acting';
import { wholeOrder } from '../features/orders/views';
import { declineRequest, remake, setCharge, takeRequest } from '../features/rework/remakes';
import { split } from '../features/rework/splitting';
import { sendToClinic, takeAnswer } from '../features/rework/try-ins';
import { write, type Route } from '../http/route';

export const routes: Route[] = [
  write(api.sendForTryIn, onOrder(sendToClinic)),
  write(api.answerTryIn, onOrder(takeAnswer)),
  write(api.splitOrder, onOrder(split)),
  write(api.remakeOrder, async (context, { params, body }) =>
    wholeOrder(context, (await remake(context, params.id, body)).id),
  ),
  write(api.chargeRemake, onOrder(setCharge)),
  write(api.askForRemake, (context, { params, body }) =>
    takeRequest(context, params.id, body.text),
  ),
  write(api.declineRemake, (context, { params, body }) =>
    declineRequest(context, params.id, body.text),
  ),
];
