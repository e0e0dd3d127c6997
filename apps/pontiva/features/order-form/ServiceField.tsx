import type { Service } from '@pontiva/queries/models';
import { useListOrders } from '@pontiva/queries/orders';
import type { ReactNode } from 'react';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import type { FieldRef } from '@/components/ui/FieldFrame';
import { Column } from '@/components/ui/Flex';
import { Picker } from '@/components/ui/Picker';
import { counted, dotted, useFormats } from '@/lib/format';
import { useOfferedServices } from './use-priced-lines';

interface ServiceFieldOptions {
  clientId: string | undefined;
  ref: FieldRef;
  value: string;
  error: string | undefined;
  onChange: (serviceId: string) => void;
}

/** The three services that a client has ordered most of late. */
function useFavourites(clientId: string | undefined, services: Service[]): Service[] {
  const { data } = useListOrders(
    { clientId, limit: 20 },
    { query: { enabled: Boolean(clientId) } },
  );
  const lines = data?.items.flatMap((order) => order.lines) ?? [];
  const timesOrdered = ({ name }: Service): number =>
    lines.filter(({ serviceName }) => serviceName === name).length;
  return services
    .filter((service) => timesOrdered(service) > 0)
    .sort((first, second) => timesOrdered(second) - timesOrdered(first))
    .slice(0, 3);
}

export function ServiceField({ clientId, ...picker }: ServiceFieldOptions): ReactNode {
  const formats = useFormats();
  const services = useOfferedServices(clientId).filter(
    ({ id, archived }) => !archived || id === picker.value,
  );
  const favourites = useFavourites(clientId, services);
  const choices = services.map(({ id, name, price, leadDays }) => ({
    value: id,
    label: name,
    detail: dotted(price && formats.money(price), counted(leadDays, 'day')),
  }));
  return (
    <Column gap={4}>
      <Picker {...picker} label="Service" choices={choices} />
      {favourites.length > 0 && (
        <ChipStrip>
          {favourites.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              chosen={id === picker.value}
              onPress={() => picker.onChange(id)}
            />
          ))}
        </ChipStrip>
      )}
    </Column>
  );
}
