import * as api from '@pontiva/contract/operations/stages';
import { stagesPage, storeStage } from '../features/catalogue/stages';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listStages, (context, { query }) => stagesPage(context, query)),
  write(api.addStage, (context, { body }) => storeStage(context, body)),
];
