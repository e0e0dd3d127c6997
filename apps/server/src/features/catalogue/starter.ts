import { services, stages } from '@pontiva/database/schema/catalogue';
import type { Money } from '@pontiva/domain/money';
import type { PricingUnit } from '@pontiva/domain/vocabulary';
import { and, sql } from 'drizzle-orm';
import type { LabWriteContext } from '../../core/context';
import { announceToLab } from '../../realtime/announcing';
import { storeStage } from './stage-changes';
import { presentStages } from './stages';

const stageNames = [
  'Model',
  'Design',
  'Milling',
  'Ceramic',
  'Tooth set-up',
  'Finishing',
  'Quality check',
] as const;
type StageName = (typeof stageNames)[number];

const milled: StageName[] = ['Model', 'Design', 'Milling', 'Finishing', 'Quality check'];
const layered = milled.toSpliced(3, 0, 'Ceramic');
const removable: StageName[] = ['Model', 'Tooth set-up', 'Finishing', 'Quality check'];
const formed: StageName[] = ['Model', 'Finishing', 'Quality check'];

const common: [name: string, price: Money, per: PricingUnit, leadDays: number, StageName[]][] = [
  ['Zirconia crown', '120.00', 'tooth', 5, milled],
  ['Layered zirconia crown', '160.00', 'tooth', 7, layered],
  ['Lithium disilicate crown', '145.00', 'tooth', 5, milled],
  ['Metal-ceramic crown', '130.00', 'tooth', 7, layered],
  ['Bridge unit', '125.00', 'tooth', 8, layered],
  ['Implant crown', '240.00', 'tooth', 10, layered],
  ['Veneer', '170.00', 'tooth', 7, layered],
  ['Inlay or onlay', '115.00', 'tooth', 5, milled],
  ['Temporary crown', '35.00', 'tooth', 2, milled],
  ['Complete denture', '380.00', 'arch', 12, removable],
  ['Partial denture', '290.00', 'arch', 10, removable],
  ['Night guard', '95.00', 'arch', 4, milled],
  ['Clear retainer', '55.00', 'arch', 3, formed],
  ['Denture repair', '60.00', 'item', 1, formed],
];

async function stageIdFor(context: LabWriteContext, name: string): Promise<string> {
  const [existing] = await context.db
    .select()
    .from(stages)
    .where(and(presentStages(context.scope), sql`folded(${stages.name}) = folded(${name})`));
  return (existing ?? (await storeStage(context, { name }))).id;
}

/** Leaves alone whatever the lab already has by the same name. Resolves to the services added. */
export async function storeStarterCatalogue(context: LabWriteContext): Promise<number> {
  const stageIds = new Map<StageName, string>();
  for (const name of stageNames) stageIds.set(name, await stageIdFor(context, name));
  const added = await context.db
    .insert(services)
    .values(
      common.map(([name, price, pricedPer, leadDays, route]) => ({
        labId: context.lab.id,
        name,
        price,
        pricedPer,
        leadDays,
        stageIds: route.flatMap((stage) => stageIds.get(stage) ?? []),
      })),
    )
    .onConflictDoNothing()
    .returning({ id: services.id });
  announceToLab(context, '/services');
  return added.length;
}
