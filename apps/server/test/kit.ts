import { randomBytes } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { actorAt } from './actor';

const unique = () => randomBytes(4).toString('hex');
const namesByRole = { admin: 'Ana Ribeiro', technician: 'Lena Sato', client: 'Robin Diaz' };

async function signUpAt(url, displayName, joining) {
  const credentials = { email: `${unique()}@lab.example`, password: `password-${unique()}` };
  const login = await actorAt(url).post('/auth/sign-up', {
    ...credentials,
    displayName,
    ...joining,
  });
  return actorAt(url, { ...login, ...credentials });
}

/** Signs a new lab up through the API, and gives shortcuts that fill it the same way. */
export async function newLabAt(url, fields = {}) {
  const admin = await signUpAt(url, namesByRole.admin, {
    lab: {
      name: 'Harbour Dental Lab',
      currency: 'USD',
      workingDays: [1, 2, 3, 4, 5],
      timeZone: 'UTC',
      ...fields,
    },
  });
  const lab = {
    ...admin.lab,
    admin,
    addClient: (client = {}) =>
      admin.post('/clients', {
        clinicName: `Clinic ${unique()}`,
        contactName: 'Front desk',
        ...client,
      }),
    async addMember(role, client, displayName = namesByRole[role]) {
      const { code } = await admin.post('/invites', { role, clientId: client?.id });
      return signUpAt(url, displayName, { inviteCode: code });
    },
    /** `stages` are names; those that the lab lacks are added. */
    async addService({ stages = ['Model', 'Design', 'Glaze'], ...service } = {}) {
      const { items } = await admin.get('/stages');
      const stageIds = [];
      for (const name of stages)
        stageIds.push(
          (items.find((stage) => stage.name === name) ?? (await admin.post('/stages', { name })))
            .id,
        );
      return admin.post('/services', {
        name: `Crown ${unique()}`,
        price: '100.00',
        leadDays: 5,
        stageIds,
        ...service,
      });
    },
    /** Two units of `service` for `client`, each made if not given. */
    async addOrder({ client, service, by = admin, ...order } = {}) {
      const lines = order.lines ?? [
        {
          serviceId: (service ?? (await lab.addService())).id,
          qty: 2,
          teeth: [14, 15],
          shade: 'A2',
        },
      ];
      return by.post('/orders', {
        clientId: (client ?? (await lab.addClient())).id,
        patientRef: `PT-${unique()}`,
        ...order,
        lines,
      });
    },
    async makeReady(order) {
      while (order.status !== 'ready')
        order = await admin.post(`/orders/${order.id}/advance`, { version: order.version });
      return order;
    },
    async deliver(order) {
      return admin.post(`/orders/${order.id}/deliver`, {
        version: (await lab.makeReady(order)).version,
      });
    },
  };
  return lab;
}

export function withTestKit(server) {
  const sql = async (text, values) => (await server.runtime.database.pool.query(text, values)).rows;
  return {
    ...server,
    sql,
    stranger: actorAt(server.url),
    async newLab(fields) {
      // Every test signs up from one address, which the sign-up limit would soon turn away.
      await sql("delete from attempt_counts where key like 'sign-up:%'");
      return newLabAt(server.url, fields);
    },
    /** The same person on another device. */
    async signInAgain({ email, password }, more = {}) {
      const login = await actorAt(server.url).post('/auth/sign-in', { email, password, ...more });
      return actorAt(server.url, { ...login, email, password });
    },
    /** Waits until every job that is due has been tried. */
    async jobsSettled() {
      while (
        (
          await sql(
            'select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts = 0)',
          )
        ).length > 0
      )
        await pause(20);
    },
  };
}
