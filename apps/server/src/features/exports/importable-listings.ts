// These carry an import's headings, and names in place of ids, so that another lab can read them.
import { clientPrices, services, stages } from '@pontiva/database/schema/catalogue';
import { clients } from '@pontiva/database/schema/clients';
import { getTableColumns, sql } from 'drizzle-orm';
import { clientPricesLayout, servicesLayout } from '../imports/layouts/catalogue';
import { clientsLayout } from '../imports/layouts/clients';
import type { Layout } from '../imports/layouts/layout';
import { escapedInStageNames, stageArrow } from '../imports/stage-lists';
import type { Listing } from './listing';

function headedAs({ fields }: Layout, values: Listing['columns']): Listing['columns'] {
  return Object.fromEntries(
    Object.entries(fields).map(([name, { label }]) => [label, values[name] ?? sql`null`]),
  );
}

const stageList = sql`(
  select string_agg(regexp_replace(${stages.name}, ${escapedInStageNames.source}, ${'\\\\\\&'}, 'g'),
    ${stageArrow} order by array_position(${services.stageIds}, ${stages.id}))
  from ${stages} where ${stages.id} = any(${services.stageIds}))`;

export const importableListings: Record<string, Listing> = {
  clients: {
    table: clients,
    columns: { ...headedAs(clientsLayout, getTableColumns(clients)), id: clients.id },
  },
  services: {
    table: services,
    columns: {
      ...headedAs(servicesLayout, { ...getTableColumns(services), stages: stageList }),
      id: services.id,
    },
  },
  'client-prices': {
    table: clientPrices,
    columns: headedAs(clientPricesLayout, {
      client: sql`(select ${clients.clinicName} from ${clients} where ${clients.id} = ${clientPrices.clientId})`,
      service: sql`(select ${services.name} from ${services} where ${services.id} = ${clientPrices.serviceId})`,
      price: clientPrices.price,
    }),
  },
};
