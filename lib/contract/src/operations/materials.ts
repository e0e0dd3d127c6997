import { z } from 'zod';
import { csvChoice, paging, requiredText, searchWords } from '../inputs';
import { everyRole, operation, staff } from '../operation';
import { pageOf } from '../outputs';
import { lotUse, materialLot, usedMaterial } from '../schemas/materials';

const search = z.object({
  q: searchWords.optional().meta({ description: "Part of a lot number or of a material's name." }),
});

export const recordMaterial = operation({
  method: 'post',
  path: '/orders/{id}/materials',
  summary: 'Record a material and its lot on an order, also after delivery',
  roles: staff,
  body: z.object({
    material: requiredText(100, 'Enter the material.'),
    lot: requiredText(60, 'Enter the lot number from its packaging.'),
  }),
  result: usedMaterial,
  creates: true,
});

export const strikeMaterial = operation({
  method: 'delete',
  path: '/materials/{id}',
  summary: "Take a mistaken material off its order. The order's history keeps it",
  roles: staff,
});

export const suggestMaterials = operation({
  method: 'get',
  path: '/materials/suggestions',
  summary: 'The lots that were recorded most lately',
  roles: staff,
  query: search,
  result: z.object({ lots: z.array(materialLot) }).meta({ id: 'RecentLots' }),
});

export const listLotUses = operation({
  method: 'get',
  path: '/materials',
  summary: 'Every order that used a lot, the latest recorded first. The CSV holds all pages',
  roles: staff,
  query: search.extend({ ...csvChoice, ...paging }),
  result: pageOf(lotUse),
  downloads: ['text/csv'],
});

export const printDeviceStatement = operation({
  method: 'get',
  path: '/orders/{id}/device-statement.pdf',
  summary: 'The custom-made device statement. A client user gets it once the order is delivered',
  roles: everyRole,
  downloads: ['application/pdf'],
});
