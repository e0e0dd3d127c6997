import { allDifferent, priceInput } from '@pontiva/contract/inputs';
import { serviceDraft, stageDraft } from '@pontiva/contract/schemas/catalogue';
import { folded } from '@pontiva/domain/folding';
import { z } from 'zod';
import {
  archivedField,
  clientField,
  clientName,
  layoutOf,
  priceField,
  serviceField,
  serviceName,
} from './layout';

export const usualLeadDays = 5;

export const servicesLayout = layoutOf({
  schema: serviceDraft
    .omit({ stageIds: true })
    .partial({ leadDays: true })
    .extend({
      stages: z
        .array(stageDraft.shape.name)
        .refine((names) => allDifferent(names.map(folded)), 'List each stage once.')
        .optional(),
      archived: z.boolean().optional(),
    }),
  needs: [['name'], ['price']],
  fields: {
    name: { ...serviceField, also: `${serviceField.also}, name, description, nome, nombre, nom` },
    pricedPer: {
      label: 'Priced per',
      also: 'price per, per, pricing unit, unit, einheit, unidade, unidad',
      holds: 'pricingUnit',
      whenEmpty: 'tooth',
      examples: ['tooth', 'arch'],
    },
    price: { ...priceField, also: `${priceField.also}, amount, valor` },
    leadDays: {
      label: 'Lead days',
      also: 'lead time, lead time days, turnaround, turnaround days, working days, days, lieferzeit, prazo, plazo, delai',
      holds: 'count',
      whenEmpty: usualLeadDays,
      examples: ['5', '4'],
    },
    stages: {
      label: 'Stages',
      also: 'stage list, route, steps, workflow, production stages, arbeitsschritte, etapas, etapes',
      holds: 'stages',
      whenEmpty: [],
      examples: ['Model > Design > Milling > Quality check', 'Design > Milling > Quality check'],
    },
    archived: archivedField,
  },
});

export const clientPricesLayout = layoutOf({
  schema: z.object({ client: clientName, service: serviceName, price: priceInput }),
  needs: [['client'], ['service'], ['price']],
  fields: {
    client: clientField,
    service: serviceField,
    price: {
      ...priceField,
      label: 'Client price',
      also: `own price, special price, agreed price, custom price, customer price, price, ${priceField.also}, amount`,
      examples: ['110.00', '85.00'],
    },
  },
});
