import { z } from 'zod';
import { limits } from '../limits';
import { admins, everyRole, operation } from '../operation';
import { onlyFor } from '../outputs';
import { labChanges, labView } from '../schemas/lab';

export const readLab = operation({
  method: 'get',
  path: '/lab',
  summary: "The lab's settings",
  roles: everyRole,
  result: z
    .object({ ...labView.shape, currencyFixed: onlyFor(admins, z.boolean()) })
    .meta({ id: 'LabInFull' }),
});

export const editLab = operation({
  method: 'patch',
  path: '/lab',
  summary: "Change the lab's settings. The currency is fixed once money is recorded",
  roles: admins,
  body: labChanges,
  result: labView,
});

export const readLogo = operation({
  method: 'get',
  path: '/lab/logo',
  summary: "The lab's logo",
  roles: everyRole,
  downloads: ['image/png'],
});

export const replaceLogo = operation({
  method: 'post',
  path: '/lab/logo',
  summary: 'Set the logo from a PNG, JPEG or WebP picture',
  roles: admins,
  upload: { field: 'file', minFiles: 1, maxFiles: 1, maxBytes: limits.photoBytes },
  result: labView,
});

export const dropLogo = operation({
  method: 'delete',
  path: '/lab/logo',
  summary: 'Remove the logo',
  roles: admins,
  result: labView,
});

export const listRegions = operation({
  method: 'get',
  path: '/regions',
  summary: 'The currencies and time zones that a lab can choose from',
  roles: 'public',
  result: z.object({
    currencies: z.array(z.object({ code: z.string(), name: z.string() })),
    timeZones: z.array(z.string()),
  }),
});
