import { z } from 'zod';
import { paging, requiredText } from '../inputs';
import { admins, operation } from '../operation';
import { pageOf } from '../outputs';
import { intakeKeyView, scannerClinicView, scannerLinkView } from '../schemas/scanner';

export const readScannerLink = operation({
  method: 'get',
  path: '/scanner',
  summary: "The lab's scanner account, and how its polls went",
  roles: admins,
  result: scannerLinkView,
});

export const linkScanner = operation({
  method: 'put',
  path: '/scanner',
  summary: 'Link a scanner account, in place of any other',
  roles: admins,
  body: z.object({ accountKey: requiredText(4000, "Enter the account's secret key.") }),
  result: scannerLinkView,
});

export const unlinkScanner = operation({
  method: 'delete',
  path: '/scanner',
  summary: 'Stop polling the scanner account, and forget its key',
  roles: admins,
});

export const checkScanner = operation({
  method: 'post',
  path: '/scanner/check',
  summary: 'Start a poll now',
  roles: admins,
  result: scannerLinkView,
});

export const listIntakeKeys = operation({
  method: 'get',
  path: '/scanner/keys',
  summary: 'The intake keys that work',
  roles: admins,
  query: z.object(paging),
  result: pageOf(intakeKeyView),
});

export const addIntakeKey = operation({
  method: 'post',
  path: '/scanner/keys',
  summary: 'Make an intake key. Only this answer holds its secret',
  roles: admins,
  body: z.object({ name: requiredText(80, 'Name the program that will use the key.') }),
  result: z.object({ ...intakeKeyView.shape, key: z.string() }),
  creates: true,
});

export const revokeIntakeKey = operation({
  method: 'delete',
  path: '/scanner/keys/{id}',
  summary: 'Revoke an intake key',
  roles: admins,
});

export const listScannerClinics = operation({
  method: 'get',
  path: '/scanner/clinics',
  summary: 'The remembered clinic IDs',
  roles: admins,
  query: z.object(paging),
  result: pageOf(scannerClinicView),
});

export const unlinkScannerClinic = operation({
  method: 'delete',
  path: '/scanner/clinics/{id}',
  summary: 'Forget a clinic ID, so that its scans wait again',
  roles: admins,
});
