const open = "status not in ('delivered', 'cancelled')";
const allocated = (link) =>
  `(select coalesce(sum(amount), 0) from allocations where ${link} = it.id and released_at is null)`;

/** Each rule, with the table and the condition that find a row which breaks it. */
const breaches = {
  'an order adds up its lines': `orders it where (total, units) <>
    (select coalesce(sum(qty * unit_price), 0), coalesce(sum(qty), 0) from order_lines where order_id = it.id)`,
  "an order's one open stay is in its stage": `orders it where stage_id is distinct from
    (select to_stage_id from stage_events where order_id = it.id and left_at is null)`,
  "an order's stage is on its route":
    'orders it where stage_id is not null and stage_id <> all(route)',
  'no open route has a deleted stage': `orders it where ${open} and
    exists (select from stages where id = any(it.route) and deleted_at is not null)`,
  'no service has a deleted stage': `services it where
    exists (select from stages where id = any(it.stage_ids) and deleted_at is not null)`,
  'only a held order has a reason for it': `orders it where (status = 'on_hold') <> (hold_reason is not null)`,
  'a delivery has one invoice, for its total and client': `orders it where
    (status = 'delivered' and total > 0) <> exists (select from finance_entries
      where order_id = it.id and (it.status <> 'delivered' or (amount, client_id) = (it.total, it.client_id)))`,
  'order numbers have no gap': `orders it where number > 1 and
    not exists (select from orders where lab_id = it.lab_id and number = it.number - 1)`,
  'invoice numbers have no gap': `finance_entries it where number > 1 and
    not exists (select from finance_entries where lab_id = it.lab_id and number = it.number - 1)`,
  'what is paid was applied, and is no more than the amount': `finance_entries it where
    paid > amount or paid <> ${allocated('entry_id')} or (status = 'void' and paid > 0)`,
  'all of a payment is applied or credit, and none of a reversed one': `settlements it where kind <> 'refund'
    and unapplied + ${allocated('settlement_id')} <> amount * (reversed_at is null)::int`,
  'a refund comes out of credit': `settlements it where kind = 'refund'
    and ${allocated('refund_id')} <> amount * (reversed_at is null)::int`,
  'an invoice is lowered by at most its amount, and a void one by nothing': `finance_entries it where
    amount * (voided_at is null)::int < (select sum(amount) from settlements
      where entry_id = it.id and kind in ('credit_note', 'write_off') and reversed_at is null)`,
  "a client's money pays only their invoices": `allocations it where released_at is null and
    (select client_id from finance_entries where id = it.entry_id) <>
    (select client_id from settlements where id = it.settlement_id)`,
  "a scan's files are on its order": `attachments it where scan_id is not null and
    order_id is distinct from (select order_id from incoming_scans where id = it.scan_id)`,
  'an open order from a scan has that scan': `orders it where source = 'scanner' and ${open} and
    not exists (select from incoming_scans where order_id = it.id)`,
  'an open lab has an admin who is staying': `(select id as lab_id from labs where closed_at is null) it where
    not exists (select from members join accounts on accounts.id = user_id
      where lab_id = it.lab_id and role = 'admin' and active and deletion_requested_at is null)`,
  'each member but the founder used an invite of their own': `(select id as lab_id from labs) it where
    (select count(*) - 1 from members where lab_id = it.lab_id) <>
    (select count(used_by) from invites where lab_id = it.lab_id)`,
  "an unused invite is an active admin's": `invites it where used_by is null and revoked_at is null and
    not exists (select from members where id = it.created_by and role = 'admin' and active)`,
  "an intake key is an active admin's": `intake_keys it where revoked_at is null and
    not exists (select from members where id = it.created_by and role = 'admin' and active)`,
};

const text = Object.values(breaches)
  .map(
    (rows, index) =>
      `select ${index} as index from (select it.lab_id from ${rows}) breach where lab_id = $1`,
  )
  .join(' union ');

/** The rules that the lab's rows break. */
export async function brokenRules({ runtime }, labId) {
  const { rows } = await runtime.database.pool.query({ name: 'breaches', text, values: [labId] });
  return rows.map(({ index }) => Object.keys(breaches)[index]);
}
