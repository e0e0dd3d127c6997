import { importKinds } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { queryFlag } from '../inputs';
import { limits } from '../limits';
import { admins, operation } from '../operation';
import {
  importChoices,
  importPreview,
  nextNumbersDraft,
  nextNumbersView,
} from '../schemas/imports';

const params = z.object({ kind: z.enum(importKinds) });

export const importSpreadsheet = operation({
  method: 'post',
  path: '/imports/{kind}',
  summary: 'Preview a CSV or xlsx file, or with `commit` store all of it',
  roles: admins,
  params,
  query: z.object({ commit: queryFlag.optional() }),
  body: importChoices,
  upload: { field: 'file', minFiles: 1, maxFiles: 1, maxBytes: limits.importBytes },
  result: importPreview,
});

export const fetchImportTemplate = operation({
  method: 'get',
  path: '/imports/{kind}/template.csv',
  summary: 'The headings of an import, with example rows',
  roles: admins,
  params,
  downloads: ['text/csv'],
});

export const readNextNumbers = operation({
  method: 'get',
  path: '/next-numbers',
  summary: 'The numbers that the next order and the next invoice will get',
  roles: admins,
  result: nextNumbersView,
});

export const setNextNumbers = operation({
  method: 'patch',
  path: '/next-numbers',
  summary: "Continue the lab's own order and invoice numbers",
  roles: admins,
  body: nextNumbersDraft,
  result: nextNumbersView,
});
