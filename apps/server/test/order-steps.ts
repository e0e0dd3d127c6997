/** Takes one step, such as "advance", on the order as it was last seen. */
export const step = (actor, order, name, body = {}) =>
  actor.post(`/orders/${order.id}/${name}`, { version: order.version, ...body });

export const refusedStep = (actor, order, name, body = {}) =>
  actor.refused('post', `/orders/${order.id}/${name}`, { version: order.version, ...body });

/** Copies of an order without its lines, made in SQL, for tests that need thousands. */
export const copyOrder = (server, order, copies) =>
  server.sql(
    `insert into orders (id, lab_id, number, client_id, patient_ref, status, stage_id, route, due_date, total, units, created_at, updated_at)
     select gen_random_uuid(), lab_id, number + copy, client_id, 'COPY-' || copy, status, stage_id, route, due_date + copy % 30, total, units, created_at, updated_at
     from orders, generate_series(1, $2::int) copy where id = $1`,
    [order.id, copies],
  );
