import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { queryCache } from '../cache/client';
import { followOrder } from './order-changes';

vi.mock('../feedback', () => ({}));

const today = '2027-03-10';
const [id, otherId] = ['1', '2'].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);
const inModel = { status: 'in_production', stageId: 'model', assigneeId: null };
const row = {
  id,
  version: 3,
  dueDate: '2027-03-01',
  overdue: true,
  stageName: 'Model',
  ...inModel,
};
const moved = (to) => ({ id, version: 4, change: 'moved', ...inModel, ...to, before: inModel });
const toDesign = moved({ stageId: 'design', stageName: 'Design' });

const screens = {
  open: [['infinite', '/orders', { open: true }], { pages: [{ items: [row] }] }],
  late: [['/orders', { overdue: true }], { items: [row] }],
  design: [['/orders', { stageId: 'design' }], { items: [] }],
  ready: [['/orders', { status: ['ready'] }], { items: [] }],
  lenas: [['/orders', { assigneeId: 'lena' }], { items: [] }],
  board: [['/board'], { columns: [{ id: 'model', unlisted: 0 }], items: [row] }],
  deepBoard: [['/board', { depth: 1 }], { columns: [{ id: 'model', unlisted: 1 }], items: [] }],
  counts: [['/orders/counts'], {}],
  order: [[`/orders/${id}`], row],
  otherOrder: [[`/orders/${otherId}`], {}],
  dashboard: [['/dashboard'], {}],
  balances: [['/finance/balances'], {}],
  notifications: [['/notifications'], {}],
};
const cached = (name) => queryCache.getQueryData(screens[name][0]);

let asked, leave;
beforeEach(() => {
  vi.useFakeTimers();
  [asked, leave] = [[], {}];
  for (const [name, [queryKey, data]] of Object.entries(screens)) {
    const queryFn = () => {
      asked.push(name);
      return new Promise((resolve) => setTimeout(resolve, 100, data));
    };
    const options = { queryKey, queryFn, initialData: data, staleTime: Infinity };
    leave[name] = new QueryObserver(queryCache, options).subscribe(() => undefined);
  }
});
afterEach(() => {
  queryCache.clear();
  vi.useRealTimers();
});

test.each([
  ['to a stage', toDesign, ['design']],
  ['to another person', moved({ stageId: 'glaze', assigneeId: 'lena' }), ['lenas', 'counts']],
  ['to ready', moved({ status: 'ready', stageId: null }), ['late', 'ready', 'counts']],
])('a move %s patches rows, and reads only what a patch leaves wrong', async (_, news, lists) => {
  followOrder(news, today);
  const patched = { version: 4, stageId: news.stageId, overdue: news.status !== 'ready' };
  expect(cached('open').pages[0].items).toMatchObject([patched]);
  expect(cached('board').items).toMatchObject([patched]);
  await vi.advanceTimersByTimeAsync(300);
  expect(asked.sort()).toEqual([...lists, 'deepBoard', 'order', 'dashboard'].sort());

  await vi.advanceTimersByTimeAsync(700);
  expect(asked.at(-1)).toBe('board');
});

test('a burst of changes costs each screen one read, and a closed screen none', async () => {
  leave.ready();
  for (let version = 4; version < 54; version++)
    followOrder({ id, version, change: 'changed', ...inModel }, today);
  await vi.advanceTimersByTimeAsync(1000);
  const spared = ['ready', 'otherOrder', 'notifications'];
  expect(asked).toEqual(Object.keys(screens).filter((name) => !spared.includes(name)));
  expect(queryCache.getQueryState(screens.ready[0]).isInvalidated).toBe(true);
});

test('neither a late event nor a slow read brings an old stage back', async () => {
  void queryCache.refetchQueries({ queryKey: screens.board[0], exact: true });
  followOrder({ ...toDesign, version: 5, stageId: 'glaze' }, today);
  followOrder(toDesign, today);
  await vi.advanceTimersByTimeAsync(300);
  expect(cached('board').items).toMatchObject([{ version: 5, stageId: 'glaze' }]);
});

test('a read that was under way when a change came is made again', async () => {
  void queryCache.refetchQueries({ queryKey: ['/dashboard'] });
  followOrder(toDesign, today);
  await vi.advanceTimersByTimeAsync(1000);
  expect(asked.filter((name) => name === 'dashboard')).toHaveLength(2);
});

test('a batch of moves shares one reading of the forecast, within a second', async () => {
  const initialData = { atRisk: [] };
  const queryFn = vi.fn(() => initialData);
  const options = { queryKey: ['/forecast'], queryFn, initialData, staleTime: Infinity };
  new QueryObserver(queryCache, options).subscribe(() => undefined);
  for (const version of [4, 5, 6]) followOrder({ ...toDesign, version }, today);
  await vi.advanceTimersByTimeAsync(1000);
  expect(queryFn).toHaveBeenCalledOnce();
});
