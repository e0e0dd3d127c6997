import * as api from '@pontiva/contract/operations/stages';
import {
  changeStage,
  putStagesInOrder,
  retireStage,
  storeStage,
} from '../features/catalogue/stage-changes';
import { stagesPage } from '../features/catalogue/stages';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listStages, (context, { query }) => stagesPage(context, query)),
  write(api.addStage, (context, { body }) => storeStage(context, body)),
  write(api.editStage, (context, { params, body }) => changeStage(context, params.id, body)),
  write(api.arrangeStages, (context, { body }) => putStagesInOrder(context, body.stageIds)),
  write(api.dropStage, (context, { params }) => retireStage(context, params.id)),
];
