// Subqueries of the whole order's select.
import type { orderView } from '@pontiva/contract/schemas/order-views';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import { scopePlaceholders } from '../../core/scope';

type View = z.input<typeof orderView>;

const { ownClientId } = scopePlaceholders;

export const reworkOfOrder = {
  // A linked order may since have passed to another client.
  linkedOrders: sql<View['linkedOrders']>`(select coalesce(json_agg(json_build_object(
      'id', kin.id, 'number', kin.number, 'status', kin.status, 'isOriginal', kin.id is not distinct from orders.parent_id,
      'link', case when kin.id = orders.parent_id then orders.parent_link else kin.parent_link end
    ) order by kin.number), '[]') from orders kin
    where (kin.id = orders.parent_id or kin.parent_id = orders.id)
      and (${ownClientId}::uuid is null or kin.client_id = orders.client_id))`,
  remakeRequest: sql<
    View['remakeRequest']
  >`(select json_build_object('text', asked.text, 'at', asked.created_at)
    from order_comments asked
    where orders.status = 'delivered' and asked.order_id = orders.id and asked.topic = 'remake_request'
      and not exists (select from orders kin
        where kin.parent_id = orders.id and kin.parent_link = 'remake' and kin.status <> 'cancelled' and kin.id > asked.id)
      and not exists (select from order_comments reply
        where reply.order_id = orders.id and reply.topic = 'remake_declined' and reply.id > asked.id)
    order by asked.id desc limit 1)`,
};
