import * as api from '@pontiva/contract/operations/notifications';
import { changeHearing, ownHearing } from '../features/notifications/choices';
import { noteAsRead, ownNoticesPage, unreadTally } from '../features/notifications/own-list';
import { keepPushToken } from '../features/notifications/pushing';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listOwnNotifications, (context, { query }) => ownNoticesPage(context, query)),
  read(api.countUnread, unreadTally),
  write(api.markSeen, (context, { body }) => noteAsRead(context, body.ids)),
  read(api.readHearing, ownHearing),
  write(api.editHearing, (context, { body }) => changeHearing(context, body)),
  write(api.enrolDevice, (context, { body }) => keepPushToken(context, body.token)),
];
