import * as api from '@pontiva/contract/operations/invites';
import { invitesPage, makeInvite, prolongInvite, takeBackInvite } from '../features/team/invites';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listInvites, (context, { query }) => invitesPage(context, query)),
  write(api.issueInvite, (context, { body }) => makeInvite(context, body)),
  write(api.renewInvite, (context, { params }) => prolongInvite(context, params.id)),
  write(api.withdrawInvite, (context, { params }) => takeBackInvite(context, params.id)),
];
