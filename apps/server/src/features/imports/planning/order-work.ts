import { limits, pastLimit } from '@pontiva/contract/limits';
import { instantOn, type Day } from '@pontiva/domain/calendar';
import { usualDueDate } from '@pontiva/domain/deadlines';
import { exceeds, largestAmount, type Money } from '@pontiva/domain/money';
import { priceForClient, totalOfLines } from '@pontiva/domain/pricing';
import { mergeRoutes } from '@pontiva/domain/route';
import { proposedQuantity } from '@pontiva/domain/teeth';
import { objections } from '../../orders/objections';
import type { NewRow } from '../storing';
import type { ListedOrder, OrderRow } from './order-rows';
import type { Planning } from './planning';

type PricedLine = Omit<NewRow<'orderLines'>, 'orderId'>;

interface Course {
  route: string[];
  usualDue: Day;
}

export interface OrderWork extends Course {
  lines: PricedLine[];
  total: Money;
  receivedAt: Date;
}

/** Prices and routes orders by the rules of a typed one, and refuses what the form would. */
export function workPlanner({
  held,
  lab,
  now,
  today,
  findings,
}: Planning): (order: ListedOrder) => OrderWork {
  const ownPrices = new Map(held.prices.map((own) => [own.clientId + own.serviceId, own.price]));
  const labOrder = held.stages.map(({ id }) => id);
  const [courses, noons] = [new Map<string, Course>(), new Map<Day, Date>()];

  function priced(row: OrderRow, position: number): PricedLine {
    const { client, service } = row;
    const { teeth, shade, qty = proposedQuantity(teeth, service.pricedPer) } = row.values;
    if (service.archived) findings.refuse(row, 'service', objections.archivedService);
    if (position >= limits.orderLines) findings.refuse(row, 'number', pastLimit.orderLines);
    const offer = { price: service.price, ownPrice: ownPrices.get(client.id + service.id) ?? null };
    const unitPrice = row.values.unitPrice ?? priceForClient(offer, client.discountPercent);
    return { position, serviceId: service.id, qty, teeth, shade, unitPrice };
  }

  function courseOf(rows: OrderRow[]): Course {
    const services = rows.map(({ service }) => service);
    const key = services.map(({ id }) => id).join();
    const course = courses.get(key) ?? {
      route: mergeRoutes(
        services.map(({ stageIds }) => stageIds),
        labOrder,
      ),
      usualDue: usualDueDate(
        today,
        services.map(({ leadDays }) => leadDays),
        lab,
      ),
    };
    courses.set(key, course);
    return course;
  }

  function arrivalOn(day = today): Date {
    if (day >= today) return now;
    const noon = noons.get(day) ?? instantOn(day, lab.timeZone, 12);
    noons.set(day, noon);
    return noon;
  }

  return ({ line, rows }) => {
    if (line.client.archived) findings.refuse(line, 'client', objections.archivedClient);
    const lines = rows.map(priced);
    const total = totalOfLines(lines);
    if (exceeds(total, largestAmount)) findings.refuse(line, 'unitPrice', objections.totalTooHigh);
    return { ...courseOf(rows), lines, total, receivedAt: arrivalOn(line.values.receivedDate) };
  };
}
