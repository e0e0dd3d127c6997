import { z } from 'zod';
import { paging, wholeNumber } from '../inputs';
import { limits } from '../limits';
import { admins, everyRole, operation } from '../operation';
import { pageOf } from '../outputs';
import { stageDraft, stageList, stageView } from '../schemas/catalogue';

export const listStages = operation({
  method: 'get',
  path: '/stages',
  summary: "The lab's stages, in its own order",
  roles: everyRole,
  query: z.object(paging),
  result: pageOf(stageView),
});

export const addStage = operation({
  method: 'post',
  path: '/stages',
  summary: 'Add a stage after the others',
  roles: admins,
  body: stageDraft,
  result: stageView,
  creates: true,
});

export const editStage = operation({
  method: 'patch',
  path: '/stages/{id}',
  summary: 'Rename a stage, set its default assignee, or move it to a place counted from 0',
  roles: admins,
  body: stageDraft.extend({ order: wholeNumber(0, limits.stages) }).partial(),
  result: stageView,
});

export const arrangeStages = operation({
  method: 'put',
  path: '/stages/order',
  summary: 'Put the stages in this order. Any that are left out follow',
  roles: admins,
  body: z.object({ stageIds: stageList }),
});

export const dropStage = operation({
  method: 'delete',
  path: '/stages/{id}',
  summary: 'Delete a stage that no open order is in',
  roles: admins,
});
