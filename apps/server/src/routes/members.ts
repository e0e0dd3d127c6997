import * as api from '@pontiva/contract/operations/members';
import { changeMember, membersPage } from '../features/team/members';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listMembers, (context, { query }) => membersPage(context, query)),
  write(api.editMember, (context, { params, body }) => changeMember(context, params.id, body)),
];
