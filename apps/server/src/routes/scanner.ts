import * as api from '@pontiva/contract/operations/scanner';
import { clinicIdsPage, forgetClinicId } from '../features/scans/clinic-ids';
import { intakeKeysPage, makeIntakeKey, withdrawIntakeKey } from '../features/scans/intake-keys';
import {
  askForPoll,
  linkAccount,
  scannerLinkOf,
  unlinkAccount,
} from '../features/scans/scanner-link';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.readScannerLink, scannerLinkOf),
  write(api.linkScanner, (context, { body }) => linkAccount(context, body.accountKey)),
  write(api.unlinkScanner, unlinkAccount),
  write(api.checkScanner, askForPoll),
  read(api.listIntakeKeys, (context, { query }) => intakeKeysPage(context, query)),
  write(api.addIntakeKey, (context, { body }) => makeIntakeKey(context, body.name)),
  write(api.revokeIntakeKey, (context, { params }) => withdrawIntakeKey(context, params.id)),
  read(api.listScannerClinics, (context, { query }) => clinicIdsPage(context, query)),
  write(api.unlinkScannerClinic, (context, { params }) => forgetClinicId(context, params.id)),
];
