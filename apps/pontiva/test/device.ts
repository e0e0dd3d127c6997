import { randomUUID } from 'node:crypto';
import { afterStep } from '@pontiva/domain/order-flow';
import axios, { AxiosError } from 'axios';
import { afterQueuedMoves, plannedMove } from '../lib/outbox/changes';
import { courier } from '../lib/outbox/courier';
import { Outbox } from '../lib/outbox/outbox';
import { shelfOf } from '../lib/outbox/shelf';

export function memoryStorage() {
  const stored = new Map();
  return {
    getAllKeys: async () => [...stored.keys()],
    getItem: async (key) => stored.get(key) ?? null,
    setItem: async (key, value) => void stored.set(key, value),
    removeItem: async (key) => void stored.delete(key),
  };
}

/**
 * The app's outbox without its screens, talking to a real server. Each request meets the next of
 * `mishaps`: 'request lost', 'reply lost' or none.
 */
export function deviceOf(person, serverUrl, knownOrders, storage = memoryStorage()) {
  const orders = new Map(knownOrders.map((order) => [order.id, order]));

  async function post({ id, path, body }) {
    const mishap = device.mishaps.shift();
    if (mishap === 'request lost') throw new AxiosError('Network Error');
    const answer = axios.post(`${serverUrl}/api${path}`, body, {
      headers: { Authorization: `Bearer ${person.accessToken}`, 'Idempotency-Key': id },
      proxy: false,
    });
    if (mishap !== 'reply lost') return (await answer).data;
    await Promise.allSettled([answer]);
    throw new AxiosError('Network Error');
  }

  function learn(order) {
    if (order.version > orders.get(order.id).version) orders.set(order.id, order);
  }

  const openTab = () =>
    new Outbox({
      shelf: shelfOf(person.member.id, storage),
      carry: courier({ post, onMoved: learn, onCommented: () => undefined }),
      maySend: () => true,
      release: async () => undefined,
    });

  const device = {
    mishaps: [],
    outbox: openTab(),
    openTab,
    learn,
    changes: () => device.outbox.store.getState().changes,
    sees: ({ id }) => afterQueuedMoves(orders.get(id), device.changes()),
    async restart() {
      device.outbox = openTab();
      await device.outbox.reload();
    },
    /** The queued move, or nothing if the order's rules forbid it. */
    async move(order, step = { kind: 'advance' }) {
      const seen = device.sees(order);
      const to = afterStep(seen, step);
      if (typeof to === 'string') return undefined;
      const move = plannedMove(randomUUID(), seen, step, { ...to, stageName: null });
      await device.outbox.add(move);
      return move;
    },
    comment: ({ id, number }, text) =>
      device.outbox.add({
        kind: 'comment',
        id: randomUUID(),
        orderId: id,
        orderNumber: number,
        text,
        internal: false,
        photos: [],
      }),
  };
  return device;
}
