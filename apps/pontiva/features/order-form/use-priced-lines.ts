import type { Money } from '@pontiva/domain/money';
import { linesContinued } from '@pontiva/domain/pricing';
import type { Order, Service } from '@pontiva/queries/models';
import { useWatch } from 'react-hook-form';
import { useServices } from '../catalogue/use-catalogue';
import type { LineValues } from './order-values';

export interface PricingBasis {
  clientId: string | undefined;
  /** The order that is being edited, whose lines keep their prices. */
  edited?: Order;
}

export interface PricedLine extends LineValues {
  service: Service | undefined;
  /** What the server will charge for a unit unless an admin types a price. Unknown to technicians. */
  standardPrice: Money | undefined;
}

/** The services at a client's prices. Until those arrive they have none, never another's. */
export function useOfferedServices(clientId: string | undefined): Service[] {
  const [general, priced] = [useServices(), useServices(clientId || undefined)];
  return priced.data ?? general.data?.map(({ price, ...service }) => service) ?? [];
}

/** The lines of the surrounding form, as they stand. */
export function usePricedLines({ clientId, edited }: PricingBasis): PricedLine[] {
  const lines = useWatch<{ lines: LineValues[] }, 'lines'>({ name: 'lines' });
  const services = useOfferedServices(clientId);
  const kept = linesContinued(lines, edited && edited.clientId === clientId ? edited.lines : []);
  return lines.map((line, index) => {
    const service = services.find(({ id }) => id === line.serviceId);
    return { ...line, service, standardPrice: kept[index]?.unitPrice ?? service?.price };
  });
}
