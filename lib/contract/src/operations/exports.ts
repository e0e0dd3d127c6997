import { admins, operation } from '../operation';

export const exportWholeLab = operation({
  method: 'get',
  path: '/export',
  summary: 'The whole lab as one ZIP: a CSV for each kind of record, and the files',
  roles: admins,
  acceptsPass: true,
  downloads: ['application/zip'],
});

export const grantExportPass = operation({
  method: 'post',
  path: '/export/pass',
  summary: 'Set a cookie with which a browser can start the export by itself, within a minute',
  roles: admins,
});
