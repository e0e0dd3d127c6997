import * as api from '@pontiva/contract/operations/invites';
import { makeInvite } from '../features/team/invites';
import { write, type Route } from '../http/route';

export const routes: Route[] = [
  write(api.issueInvite, (context, { body }) => makeInvite(context, body)),
];
