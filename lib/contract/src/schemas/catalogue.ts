import { pricingUnits } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import {
  allDifferent,
  percentage,
  priceInput,
  reference,
  requiredText,
  wholeNumber,
} from '../inputs';
import { limits, pastLimit } from '../limits';
import { admins, adminsAndClients, staff } from '../operation';
import { id, money, onlyFor } from '../outputs';

export const stageDraft = z.object({
  name: requiredText(60, "Enter the stage's name."),
  defaultAssigneeId: reference().nullish(),
});

export const stageView = z
  .object({
    id,
    labId: id,
    name: z.string(),
    order: z.int(),
    defaultAssigneeId: onlyFor(staff, id.nullable()),
  })
  .meta({ id: 'Stage' });

export const stageList = z
  .array(reference())
  .max(limits.stages, pastLimit.stages)
  .refine(allDifferent, 'List each stage once.');

export const serviceDraft = z.object({
  name: requiredText(120, "Enter the service's name."),
  price: priceInput,
  leadDays: wholeNumber(1, 60),
  stageIds: stageList,
  pricedPer: z.enum(pricingUnits).optional(),
});

export const serviceView = z
  .object({
    id,
    labId: id,
    name: z.string(),
    price: onlyFor(adminsAndClients, money),
    listPrice: onlyFor(admins, money.meta({ description: "Only when `price` is a client's." })),
    ownPrice: onlyFor(admins, money.nullable()),
    pricedPer: z.enum(pricingUnits),
    leadDays: z.int(),
    stageIds: z.array(id),
    archived: z.boolean(),
  })
  .meta({ id: 'Service' });

export const priceListChange = z.object({
  percent: percentage(-90, 500).refine(
    (percent) => percent !== 0,
    'Enter a percentage other than 0.',
  ),
  clientPricesToo: z.boolean().optional(),
});

export const ownPriceDraft = z.object({ price: priceInput.nullable() });
