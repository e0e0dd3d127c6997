import * as api from '@pontiva/contract/operations/comments';
import { commentsPage, storeComment, vetComment } from '../features/comments/comments';
import { preparedWrite, read, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listComments, (context, { params, query }) => commentsPage(context, params.id, query)),
  preparedWrite(api.addComment, async (reader, { params, body, files }) => {
    await vetComment(reader, body, files);
    return (context) => storeComment(context, params.id, body, files);
  }),
];
