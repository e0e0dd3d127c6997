import { clientPricesLayout } from '../layouts/catalogue';
import type { Writes } from '../storing';
import { differs } from './comparing';
import { clientFinder, firstOnly, joined, serviceFinder, type Planning } from './planning';

export function planClientPrices(planning: Planning): Writes {
  const [findClient, findService] = [clientFinder(planning), serviceFinder(planning)];
  const known = new Map(planning.held.prices.map((own) => [own.clientId + own.serviceId, own]));
  const isFirst = firstOnly(planning, 'service', 'client and service');
  const clientPrices = planning.records(clientPricesLayout).flatMap((line) => {
    const { price } = line.values;
    const client = findClient(line, line.values.client);
    const service = findService(line, line.values.service);
    if (!client || !service || !isFirst(line, client.id + service.id)) return [];
    const title = joined(client.clinicName, service.name);
    const before = known.get(client.id + service.id);
    return differs(planning, line, { title, before, given: { price } })
      ? [{ clientId: client.id, serviceId: service.id, price }]
      : [];
  });
  return { clientPrices };
}
