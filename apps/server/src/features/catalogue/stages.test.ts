import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const namesIn = async (reader) => (await reader.get('/stages')).items.map(({ name }) => name);
const step = ({ admin }, { id, version }, action, body) =>
  admin.post(`/orders/${id}/${action}`, { version, ...body });

test('a stage is deleted only once no open order is in it, held ones included', async () => {
  const lab = await server.newLab();
  const service = await lab.addService();
  const [model, ...later] = service.stageIds;
  const started = async () => step(lab, await lab.addOrder({ service }), 'advance');
  const working = await started();
  const held = await step(lab, await started(), 'hold', { reason: 'Unclear margin' });

  expect(await lab.admin.refused('delete', `/stages/${model}`)).toMatchObject({
    status: 409,
    detail: expect.stringContaining('2 orders are in it'),
  });
  const moved = await step(lab, working, 'advance');
  expect((await lab.admin.refused('delete', `/stages/${model}`)).detail).toContain('1 order is');
  await step(lab, held, 'cancel');
  await lab.admin.delete(`/stages/${model}`);

  expect(await namesIn(lab.admin)).toEqual(['Design', 'Glaze']);
  expect((await lab.admin.get('/services')).items[0].stageIds).toEqual(later);
  expect(await lab.admin.get(`/orders/${moved.id}`)).toMatchObject({
    route: later,
    version: moved.version,
    stageEvents: [{ stageName: 'Model' }, { stageName: 'Design' }],
  });
  await expect(step(lab, moved, 'undo')).rejects.toThrow('409');
  expect((await lab.admin.refused('delete', `/stages/${model}`)).status).toBe(404);
  expect((await lab.admin.post('/stages', { name: 'Model' })).id).not.toBe(model);
});

test('renaming and reordering a stage leaves its order in place, with its timeline', async () => {
  const lab = await server.newLab();
  const client = await lab.addClient();
  const order = await step(lab, await lab.addOrder({ client }), 'advance');
  const [model, , glaze] = order.route;

  expect(await lab.admin.patch(`/stages/${model}`, { name: 'Cast', order: 1 })).toMatchObject({
    order: 1,
  });
  await lab.admin.put('/stages/order', { stageIds: [glaze] });

  expect(await namesIn(await lab.addMember('client', client))).toEqual(['Glaze', 'Design', 'Cast']);
  expect(await lab.admin.get(`/orders/${order.id}`)).toMatchObject({
    stageId: model,
    route: order.route,
    stageEvents: [{ stageName: 'Cast' }],
  });
  expect(
    (await lab.admin.refused('patch', `/stages/${model}`, { name: 'glaze' })).errors,
  ).toHaveProperty('name');
});

test("a default assignee is one of this lab's staff, and other labs' stages are not there", async () => {
  const [lab, other] = [await server.newLab(), await server.newLab()];
  const dentist = await lab.addMember('client', await lab.addClient());
  const { id } = await lab.admin.post('/stages', {
    name: 'Model',
    defaultAssigneeId: lab.admin.member.id,
  });
  const refusals = await Promise.all([
    lab.admin.refused('patch', `/stages/${id}`, { defaultAssigneeId: dentist.member.id }),
    lab.admin.refused('post', '/stages', { name: 'Wax', defaultAssigneeId: other.admin.member.id }),
    other.admin.refused('patch', `/stages/${id}`, { order: 0 }),
    other.admin.refused('put', '/stages/order', { stageIds: [id] }),
    other.admin.refused('delete', `/stages/${id}`),
  ]);
  expect(refusals.map(({ status }) => status)).toEqual([400, 404, 404, 404, 404]);
  expect((await dentist.get('/stages')).items[0]).not.toHaveProperty('defaultAssigneeId');
});

test('the limit on stages is named', async () => {
  const lab = await server.newLab();
  await server.sql(
    'insert into stages (id, lab_id, name, position) select gen_random_uuid(), $1, n, n from generate_series(1, 99) n',
    [lab.id],
  );
  await lab.admin.post('/stages', { name: 'Last' });
  expect((await lab.admin.refused('post', '/stages', { name: 'Beyond' })).detail).toContain('100');
});
