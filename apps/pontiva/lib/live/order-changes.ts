import type { OrderChange, OrderStanding } from '@pontiva/contract/events';
import type { Day } from '@pontiva/domain/calendar';
import { isUnfinished, runsLate } from '@pontiva/domain/deadlines';
import type { Board } from '@pontiva/queries/models';
import { listsOrders, patchOrder } from '../cache/orders';
import type { CachedRead } from '../cache/reads';
import { markStale, patience } from '../cache/staleness';

// These name what is sure to be unaffected, so that a read nobody thought of is never left stale.
const apartFromOrders =
  /^\/(me|lab|server|regions|stages|invites|notification[\w-]+|scanner|files)(\/|$)/;
const apartFromMoves = /^\/(finance|clients|services|members|scans)(\/|$)|\/comments$/;
const aboutOneOrder = /^\/orders\/([\da-f-]{36})/;

/** Whether an order that stands so passes those of a list's filters that a move can sway. */
function passes(filters: CachedRead['params'], order: OrderStanding): boolean {
  const allows = (filter: unknown, value: unknown): boolean =>
    filter === undefined || [filter].flat().some((allowed) => allowed === value);
  return (
    allows(filters.status, order.status) &&
    allows(filters.stageId, order.stageId) &&
    allows(filters.assigneeId, order.assigneeId ?? 'none')
  );
}

function mayJoinOrLeave(
  filters: CachedRead['params'],
  before: OrderStanding,
  after: OrderStanding,
): boolean {
  const byDeadline =
    (filters.overdue ?? filters.dueSoon ?? filters.atRisk ?? filters.needsAttention) !== undefined;
  return (
    passes(filters, before) !== passes(filters, after) ||
    (byDeadline && isUnfinished(before.status) !== isUnfinished(after.status))
  );
}

function wasUnlisted(board: Board | undefined, orderId: string, before: OrderStanding): boolean {
  if (!board) return true;
  const column = board.columns.find(({ id }) => id === (before.stageId ?? before.status));
  return column?.unlisted !== 0 && !board.items.some(({ id }) => id === orderId);
}

/** Whether patching the order's row leaves the read wrong. */
function outdatedByMove(
  { path, params }: CachedRead,
  data: unknown,
  move: OrderChange,
  before: OrderStanding,
): boolean {
  if (path === '/board' && wasUnlisted(data as Board | undefined, move.id, before)) return true;
  if (listsOrders(path)) return mayJoinOrLeave(params, before, move);
  if (path === '/orders/counts')
    return (
      before.status !== move.status ||
      before.assigneeId !== move.assigneeId ||
      mayJoinOrLeave(params, before, move)
    );
  if (path === '/deliveries') return [before.status, move.status].includes('ready');
  return !apartFromMoves.test(path) && path !== '/forecast';
}

const restsOnForecast = ({ path, params }: CachedRead): boolean =>
  path === '/forecast' || (params.atRisk ?? params.needsAttention) !== undefined;

/** Brings the cache in line with a change to an order, with as few reads as will do. */
export function followOrder(news: OrderChange, today: Day): void {
  const { change, before, ...fields } = news;
  const concerns = ({ path }: CachedRead): boolean =>
    !apartFromOrders.test(path) && (aboutOneOrder.exec(path)?.[1] ?? news.id) === news.id;
  if (change !== 'moved' || !before) return markStale(concerns);

  patchOrder(news, (order) => ({ ...fields, overdue: runsLate({ ...order, ...fields }, today) }));
  markStale((read, data) => concerns(read) && outdatedByMove(read, data, news, before));
  // The board's averages and the forecast are costly to read, so a batch of moves shares one reading.
  markStale((read) => read.path === '/board' || restsOnForecast(read), patience.forAverages);
}
