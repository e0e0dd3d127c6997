import { scanStates } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { paging, queryFlag, reference, textUpTo } from '../inputs';
import { limits } from '../limits';
import { admins, operation } from '../operation';
import { pageOf } from '../outputs';
import {
  longestScannerId,
  scanConfirmation,
  scanDraft,
  scanReceipt,
  scanView,
} from '../schemas/scans';

export const listScans = operation({
  method: 'get',
  path: '/scans',
  summary: 'Scans, the latest to arrive first',
  roles: admins,
  query: z.object({
    state: z.enum(scanStates).optional(),
    scannerClinicId: textUpTo(longestScannerId).optional(),
    needsDetails: queryFlag.optional(),
    ...paging,
  }),
  result: pageOf(scanView),
});

export const countScans = operation({
  method: 'get',
  path: '/scans/counts',
  summary: 'How many scans wait, and how many are on orders that need details',
  roles: admins,
  result: z.object({ pending: z.int(), needDetails: z.int() }),
});

export const readScan = operation({
  method: 'get',
  path: '/scans/{id}',
  summary: 'One scan',
  roles: admins,
  result: scanView,
});

export const sendScan = operation({
  method: 'post',
  path: '/scans',
  summary: 'Take a scan in, from an admin or with an intake key. ZIPs are unpacked',
  roles: admins,
  acceptsIntakeKey: true,
  body: scanDraft,
  upload: { field: 'files', minFiles: 1, maxFiles: limits.scanFiles, maxBytes: limits.fileBytes },
  result: scanReceipt,
  creates: true,
});

export const matchScan = operation({
  method: 'post',
  path: '/scans/{id}/match',
  summary: "Name a waiting scan's client, and remember its clinic ID",
  roles: admins,
  body: z.object({ clientId: reference('Choose a client.') }),
  result: scanView,
});

export const confirmScan = operation({
  method: 'post',
  path: '/scans/{id}/confirm',
  summary: 'Make a matched scan an order',
  roles: admins,
  body: scanConfirmation,
  result: scanView,
});

export const attachScan = operation({
  method: 'post',
  path: '/scans/{id}/attach',
  summary:
    "Add a scan to its client's open order. An order that it made, still without details, is cancelled",
  roles: admins,
  body: z.object({ orderId: reference('Choose an order.') }),
  result: scanView,
});

export const discardScan = operation({
  method: 'post',
  path: '/scans/{id}/discard',
  summary: 'Put a waiting scan aside',
  roles: admins,
  result: scanView,
});

export const restoreScan = operation({
  method: 'post',
  path: '/scans/{id}/restore',
  summary: 'Let a discarded scan wait again',
  roles: admins,
  result: scanView,
});
