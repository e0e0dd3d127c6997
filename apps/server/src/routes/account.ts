import * as api from '@pontiva/contract/operations/account';
import { prepareClosing, reopen } from '../features/account/closing';
import { callErasureOff, planErasure, planOwnErasure } from '../features/account/deletion';
import { devicesPage, signDeviceOut, signOtherDevicesOut } from '../features/account/devices';
import { prepareEmailCode, prepareNewEmail } from '../features/account/email-change';
import { ownDataFile } from '../features/account/own-data';
import { ownLabsPage } from '../features/account/own-labs';
import { prepareNewPassword, renameSelf } from '../features/account/profile';
import { mailOwnAddress } from '../features/account/trial-mail';
import { joinSignedIn } from '../features/auth/joining';
import { provenAccount } from '../features/auth/passwords';
import { ownAccountId } from '../features/auth/seats';
import { forAccount, open, preparedWrite, read, write, type Route } from '../http/route';
import { visitorOf } from '../middlewares/visitor';

export const routes: Route[] = [
  write(api.editOwnName, (context, { body }) => renameSelf(context, body.displayName)),
  preparedWrite(api.editOwnPassword, (context, { body }) => prepareNewPassword(context, body)),
  preparedWrite(api.askForEmailCode, (context, { body }) => prepareEmailCode(context, body)),
  preparedWrite(api.editOwnEmail, (context, { body }) => prepareNewEmail(context, body)),
  forAccount(api.sendTrialMail, (context, _input, visit) =>
    mailOwnAddress(context, visitorOf(visit)),
  ),
  read(api.downloadOwnData, ownDataFile),

  read(api.listDevices, (context, { query }) => devicesPage(context, query)),
  write(api.dismissDevice, (context, { params }) => signDeviceOut(context, params.id)),
  write(api.dismissOtherDevices, signOtherDevicesOut),

  read(api.listOwnLabs, (context, { query }) => ownLabsPage(context, query)),
  forAccount(api.joinAnotherLab, (context, { body }, visit) =>
    joinSignedIn(context, visitorOf(visit), body),
  ),
  preparedWrite(api.closeOwnLab, (context, { body }) => prepareClosing(context, body.password)),
  forAccount(api.reopenOwnLab, (context, { params }) =>
    reopen(context.runtime, ownAccountId(context), params.id),
  ),

  forAccount(api.requestDeletion, (context, { body }) => planOwnErasure(context, body)),
  open(api.requestDeletionLockedOut, async (visit, { body }) =>
    planErasure(visit.runtime, await provenAccount(visitorOf(visit), body)),
  ),
  write(api.keepAccount, callErasureOff),
];
