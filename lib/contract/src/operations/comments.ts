import { z } from 'zod';
import { paging, queryFlag } from '../inputs';
import { limits } from '../limits';
import { everyRole, operation } from '../operation';
import { pageOf } from '../outputs';
import { commentDraft, commentView } from '../schemas/comments';

export const listComments = operation({
  method: 'get',
  path: '/orders/{id}/comments',
  summary: "An order's comments, oldest first. Client users get no internal notes",
  roles: everyRole,
  query: z.object({ newestFirst: queryFlag.optional(), ...paging }),
  result: pageOf(commentView),
});

export const addComment = operation({
  method: 'post',
  path: '/orders/{id}/comments',
  summary: 'Comment on an order, with text, photos or both',
  roles: everyRole,
  body: commentDraft,
  upload: {
    field: 'photos',
    minFiles: 0,
    maxFiles: limits.commentPhotos,
    maxBytes: limits.photoBytes,
  },
  result: commentView,
  creates: true,
});
