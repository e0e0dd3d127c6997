import { z } from 'zod';
import { paging } from '../inputs';
import { admins, everyRole, operation } from '../operation';
import { pageOf } from '../outputs';
import { stageDraft, stageView } from '../schemas/catalogue';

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
