import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { pagesAt } from '../../../test/papers';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test('a ticket says what to make and by when, with 48 at the lower far left and no price', async () => {
  const lab = await server.newLab();
  const order = await lab.addOrder({
    client: await lab.addClient({ clinicName: 'Clínica São João', preferences: 'Light contacts' }),
    service: await lab.addService({ name: 'Zirconia crown', price: '777.00' }),
    patientRef: 'JM-2291',
    dueDate: '2027-03-31',
    notes: 'Match\tthe\r\ntranslucency',
    tray: 'B7',
    rush: true,
  });
  const path = `/orders/${order.id}/ticket.pdf`;

  const [page, ...further] = await pagesAt(lab.admin, path);
  expect(further).toEqual([]);
  for (const words of [
    'Clínica São João · JM-2291',
    'Wed 31 Mar 2027 · RUSH Tray B7',
    'Zirconia crown × 2 Teeth: 14, 15 Shade: A2',
    "Notes Match the translucency The clinic's preferences Light contacts",
    '1. Model 2. Design 3. Glaze',
  ])
    expect(page).toContain(words);
  expect(page).not.toMatch(/777|554|USD/);

  const pdf = await getDocumentProxy(new Uint8Array(await lab.admin.get(path)));
  const { items } = await (await pdf.getPage(1)).getTextContent();
  const teeth = items
    .filter(({ str }) => /^[1-4][1-8]$/.test(str))
    .map(({ str, transform }) => ({ tooth: str, x: transform[4], height: transform[5] }));
  const lower = teeth.sort((one, other) => one.height - other.height).slice(0, 16);
  expect(teeth).toHaveLength(32);
  expect(lower.sort((one, other) => one.x - other.x)[0].tooth).toBe('48');
});

test('many tickets are one file, a long one runs on, and only the lab’s staff get them', async () => {
  const [lab, otherLab] = [await server.newLab(), await server.newLab()];
  const [client, service] = [await lab.addClient(), await lab.addService()];
  const short = await lab.addOrder({ client, service });
  const long = await lab.addOrder({ client, service, notes: `${'Polish\n'.repeat(50)}The end` });

  const pages = await pagesAt(lab.admin, `/selection/tickets.pdf?ids=${long.id},${short.id}`);
  expect(pages).toEqual([
    expect.stringMatching(/^#1.*Page 1 of 1$/),
    expect.stringMatching(/^#2.*Page 1 of 2$/),
    expect.stringMatching(/The end Route 1\. Model.*Work ticket #2/),
  ]);

  const dentist = await lab.addMember('client', client);
  const mixed = `/selection/tickets.pdf?ids=${short.id},${(await otherLab.addOrder()).id}`;
  expect((await dentist.refused('get', `/orders/${short.id}/ticket.pdf`)).status).toBe(403);
  expect((await lab.admin.refused('get', mixed)).status).toBe(404);
  expect((await lab.admin.refused('get', '/selection/tickets.pdf')).status).toBe(400);
});
