import * as api from '@pontiva/contract/operations/scans';
import { takePostedScan } from '../features/scans/arrival';
import {
  attachToOpenOrder,
  changeScan,
  confirmAsOrder,
  matchToClient,
  onScan,
} from '../features/scans/inbox';
import { scanById, scanCounts, scansPage } from '../features/scans/scan-views';
import { unpackZips } from '../features/scans/zips';
import { preparedWrite, read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listScans, (context, { query }) => scansPage(context, query)),
  read(api.countScans, scanCounts),
  read(api.readScan, (context, { params }) => scanById(context, params.id)),
  preparedWrite(
    api.sendScan,
    (_reader, { body, files }) =>
      Promise.resolve((context) => takePostedScan(context, body, files)),
    unpackZips,
  ),
  write(api.matchScan, onScan(['pending'], matchToClient)),
  write(api.confirmScan, onScan(['pending'], confirmAsOrder)),
  write(api.attachScan, onScan(['pending', 'converted'], attachToOpenOrder)),
  write(
    api.discardScan,
    onScan(['pending'], (context, scan) => changeScan(context, scan, { state: 'discarded' })),
  ),
  write(
    api.restoreScan,
    onScan(['discarded'], (context, scan) => changeScan(context, scan, { state: 'pending' })),
  ),
];
