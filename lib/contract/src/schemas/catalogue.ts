import { pricingUnits } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { allDifferent, priceInput, reference, requiredText, wholeNumber } from '../inputs';
import { limits } from '../limits';
import { adminsAndClients, staff } from '../operation';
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

export const serviceDraft = z.object({
  name: requiredText(120, "Enter the service's name."),
  price: priceInput,
  leadDays: wholeNumber(1, 60),
  stageIds: z.array(reference()).max(limits.stages).refine(allDifferent, 'List each stage once.'),
  pricedPer: z.enum(pricingUnits).optional(),
});

export const serviceView = z
  .object({
    id,
    labId: id,
    name: z.string(),
    price: onlyFor(adminsAndClients, money),
    pricedPer: z.enum(pricingUnits),
    leadDays: z.int(),
    stageIds: z.array(id),
    archived: z.boolean(),
  })
  .meta({ id: 'Service' });
