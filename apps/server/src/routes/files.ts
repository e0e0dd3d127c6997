import * as api from '@pontiva/contract/operations/files';
import { found } from '../core/refusal';
import { fileDownload } from '../features/files/attachments';
import { addFileToOrder, takeFileOffOrder } from '../features/files/order-files';
import { admitAsPhoto } from '../features/files/photos';
import { preparedWrite, read, write, type Route } from '../http/route';

export const routes: Route[] = [
  preparedWrite(api.attachFile, async ({ runtime }, { params, files }) => {
    const file = found(files, 'file');
    await admitAsPhoto(runtime, file);
    return (context) => addFileToOrder(context, params.id, file);
  }),
  read(api.fetchStoredFile, (context, { params, query }) =>
    fileDownload(context, params.id, query.copy),
  ),
  write(api.detachFile, (context, { params }) => takeFileOffOrder(context, params.id)),
];
