import { z } from 'zod';
import { limits } from '../limits';
import { everyRole, operation } from '../operation';
import { attachmentView, photoCopies } from '../schemas/attachments';

export const attachFile = operation({
  method: 'post',
  path: '/orders/{id}/attachments',
  summary: 'Attach a file to an order',
  roles: everyRole,
  upload: { field: 'file', minFiles: 1, maxFiles: 1, maxBytes: limits.fileBytes },
  result: attachmentView,
  creates: true,
});

export const fetchStoredFile = operation({
  method: 'get',
  path: '/files/{id}',
  summary: "A file's bytes, less a photo's location, or with `copy` an upright JPEG of a photo",
  roles: everyRole,
  query: z.object({ copy: z.enum(photoCopies).optional() }),
  downloads: ['application/octet-stream'],
});

export const detachFile = operation({
  method: 'delete',
  path: '/files/{id}',
  summary: 'Remove a file from its order',
  roles: everyRole,
});
