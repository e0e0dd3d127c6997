import { attachments } from '@pontiva/database/schema/attachments';
import { orders } from '@pontiva/database/schema/orders';
import { sql } from 'drizzle-orm';
import type { Listing } from './listing';

const unfitForFileNames = String.raw`[\\/:*?"<>|]|[. ]$`;

/** Such as files/order-12/9c41e07a5b3d-upper.stl. The id's end keeps equal names apart. */
export const pathInZip = sql`('files/'
  || coalesce('order-' || (select ${orders.number} from ${orders} where ${orders.id} = ${attachments.orderId}), 'scans')
  || '/' || right(${attachments.id}::text, 12)
  || '-' || regexp_replace(right(${attachments.name}, 60), ${unfitForFileNames}, '_', 'g'))`;

export const fileList: Listing = {
  table: attachments,
  columns: { key: attachments.fileKey, path: pathInZip, photo: attachments.photo },
};
