import * as api from '@pontiva/contract/operations/board';
import { boardOf } from '../features/board/board';
import { read, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.readBoard, (context, { query }) => boardOf(context, query)),
];
