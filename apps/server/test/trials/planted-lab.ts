import { freshInvite, freshMember } from '../../../../dev/sample-requests/fresh-people';
import { freshEntry, idOf, orderBody, stepOn } from '../../../../dev/sample-requests/fresh-records';
import { callIn } from '../../../../dev/sample-requests/sample';
import { photoFile } from '../../../../dev/sample-requests/sample-files';
import { smallSampleLab } from '../../../../dev/sample-requests/sample-lab';
import { api } from './calls';

/** In every text that is for staff alone. */
export const staffMark = 'STAFFONLY';
export const payableAmount = '871.43';

/** A delivered remake that has been through everything, with its invoice and a credit note. */
async function plantWork(lab, worker, clientId, mark, unitPrice) {
  const call = (name, parts) => callIn(lab, api[name], { by: worker, ...parts });
  async function finish(order) {
    const steps = [
      ['editOrder', { tray: staffMark }],
      ['assignOrder', { assigneeId: worker.memberId }],
      ...Array(order.route.length + 1).fill(['advanceOrder']),
      ['deliverOrder'],
    ];
    for (const [name, body] of steps) order = await call(name, stepOn(order, body));
    return order;
  }
  const lines = orderBody(lab, 1).lines.map((line) => ({ ...line, unitPrice }));
  const body = { clientId, patientRef: mark, notes: mark, lines };
  const original = await finish(await call('placeOrder', { body }));
  const why = { reason: staffMark, fault: 'lab', chargePercent: 100 };
  const order = await finish(await call('remakeOrder', { params: idOf(original), body: why }));
  await call('placeOrder', { body: { ...body, dueDate: '2020-01-01' } });

  const [params, files] = [idOf(order), [await photoFile(16, 16)]];
  await callIn(lab, api.addComment, { params, body: { text: mark } });
  const note = await call('addComment', {
    params,
    body: { text: staffMark, internal: true },
    files,
  });
  const [invoice] = (await call('listEntries', { query: { orderId: order.id } })).items;
  const reduction = { params: idOf(invoice), body: { amount: '1.00', reason: staffMark } };
  return {
    client: clientId,
    order: order.id,
    line: order.lines[0].id,
    file: (await call('attachFile', { params, files })).id,
    internalPhoto: note.photos[0].id,
    material: (await call('recordMaterial', { params, body: { material: mark, lot: mark } })).id,
    entry: invoice.id,
    payment: (await call('giveCreditNote', reduction)).id,
  };
}

async function plantBackOffice(lab, worker, mark) {
  const call = (name, parts) => callIn(lab, api[name], parts);
  const words = `${mark} ${staffMark}`;
  const payable = await freshEntry(lab, {
    kind: 'payable',
    amount: payableAmount,
    description: words,
    monthly: true,
  });
  const scan = await call('sendScan', {
    body: { scannerClinicId: words, patientRef: words },
    files: [new File([words], `${words}.stl`)],
  });
  await call('matchScan', { params: idOf(scan), body: { clientId: lab.clientIds[0] } });
  const firstOf = async (list) => (await call(list)).items[0].id;
  return {
    lab: lab.admin.labId,
    member: worker.memberId,
    stage: lab.stageIds[0],
    service: lab.serviceIds[0],
    invite: (await freshInvite(lab)).id,
    payable: payable.id,
    monthlyPayable: payable.monthlyId,
    supplierPayment: (await call('payEntry', { params: idOf(payable), body: { amount: '5.00' } }))
      .id,
    scan: scan.id,
    scanFile: scan.fileIds[0],
    clinic: await firstOf('listScannerClinics'),
    key: await firstOf('listIntakeKeys'),
    device: await firstOf('listDevices'),
    notification: await firstOf('listOwnNotifications'),
  };
}

/**
 * A sample lab with a record of every kind in `ids`, whose texts hold `mark` and whose work costs
 * `price`. Its `worker` is an admin with a name that no client user may learn.
 */
export async function plantedLab(server, mark, price) {
  const lab = await smallSampleLab(server);
  const worker = await freshMember(lab, 'admin');
  await callIn(lab, api.editOwnName, { by: worker, body: { displayName: `${mark} ${staffMark}` } });
  await callIn(lab, api.editLab, { body: { name: mark } });
  const { key } = await callIn(lab, api.addIntakeKey, { body: { name: mark } });
  const ids = {
    ...(await plantWork(lab, worker, lab.clientIds[0], mark, price)),
    ...(await plantBackOffice(lab, worker, mark)),
  };
  return {
    ...lab,
    worker,
    intakeKey: { accessToken: key },
    ids,
    orders: [await callIn(lab, api.readOrder, { params: { id: ids.order } })],
    invoiceIds: [ids.entry],
    paymentIds: [ids.payment],
  };
}

/** Another client of the lab, with a user and work of its own. */
export async function plantedClient(lab, mark, price) {
  const { id } = await callIn(lab, api.addClient, { body: { clinicName: mark } });
  const params = { id, serviceId: lab.serviceIds[0] };
  await callIn(lab, api.setOwnPrice, { params, body: { price } });
  return {
    dentist: await freshMember(lab, 'client', id),
    ids: await plantWork(lab, lab.worker, id, mark, price),
  };
}

const kindsByOtherName = { entrie: 'entry', assignee: 'member', defaultAssignee: 'member' };

/** What an id field names, going by its name, or for a bare `id` by what it stands under. */
export function kindOf(stated, field) {
  const [own, holder] = field.path.filter((step) => step !== 0).reverse();
  const inPath = /([\w-]+)\/(\{id\}|read)/.exec(stated.path)?.[1] ?? 'orders';
  const bare = ['params', 'query', 'body'].includes(holder) ? inPath : holder;
  const kind = (/^ids?$/.test(own) ? bare : own)
    .replace(/(Id)?s?$/, '')
    .replace(/-(.)/, (_, letter) => letter.toUpperCase());
  return kindsByOtherName[kind] ?? kind;
}

/** Every row of every table that holds one of `ids`, as text. */
export async function rowsHolding({ sql }, ids) {
  const tables = await sql("select tablename from pg_tables where schemaname = 'public'");
  const selects = tables.map(
    ({ tablename }) => `select '${tablename} ' || it::text as line from ${tablename} it`,
  );
  const rows = await sql(
    `select line from (${selects.join(' union all ')}) every_row where line like any($1) order by line`,
    [ids.map((id) => `%${id}%`)],
  );
  return rows.map(({ line }) => line);
}
