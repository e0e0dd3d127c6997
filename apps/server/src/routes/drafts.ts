import * as api from '@pontiva/contract/operations/drafts';
import { unitsDueByDay } from '../features/drafts/units-due';
import { warningsFor } from '../features/drafts/warnings';
import { read, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.readUnitsDue, async (context) => ({ days: await unitsDueByDay(context) })),
  read(api.reviewOrderDraft, (context, { body }) => warningsFor(context, body)),
];
