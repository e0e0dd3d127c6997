import { limits, pastLimit } from '@pontiva/contract/limits';
import { newRecordId } from '@pontiva/database/columns';
import { folded } from '@pontiva/domain/folding';
import { mergeRoutes } from '@pontiva/domain/route';
import { servicesLayout, usualLeadDays } from '../layouts/catalogue';
import type { NewRow, Writes } from '../storing';
import { differs } from './comparing';
import { byName, firstOnly, type Planning } from './planning';

interface Stage {
  id: string;
  name: string;
}

/** The lab's stages, then those that the file brings, by their folded names. */
type StageBook = Map<string, Stage>;

/** Undefined if the lab has no room for the new ones. */
function stagesCalled(book: StageBook, names: string[]): Stage[] | undefined {
  const unknown = names.filter((name) => !book.has(folded(name)));
  if (book.size + unknown.length > limits.stages) return undefined;
  for (const name of unknown) book.set(folded(name), { id: newRecordId(), name });
  return names.flatMap((name) => book.get(folded(name)) ?? []);
}

/** New stages fall in where the routes put them, and the lab's own keep their order. */
function arrangedStages(
  { held, findings }: Planning,
  book: StageBook,
  routes: string[][],
): NewRow<'stages'>[] {
  if (book.size === held.stages.length) return [];
  const [own, all] = [held.stages.map(({ id }) => id), [...book.values()]];
  const merged = mergeRoutes(
    [own, ...routes],
    all.map(({ id }) => id),
  );
  const stages = all
    .map(({ id, name }) => ({ id, name, order: merged.indexOf(id) }))
    .sort((first, second) => first.order - second.order);
  const added = stages.filter(({ id }) => !own.includes(id)).map(({ name }) => name);
  findings.remarks.push(`New stages: ${added.join(', ')}.`);
  return stages;
}

export function planServices(planning: Planning): Writes {
  const { held, findings } = planning;
  const known = byName(held.services, (service) => service.name);
  const book: StageBook = new Map(held.stages.map((stage) => [folded(stage.name), stage]));
  const stageNames = new Map(held.stages.map(({ id, name }) => [id, name]));
  const isFirst = firstOnly(planning, 'name', 'service');

  const services = planning.records(servicesLayout).flatMap((line) => {
    const { name, stages: names, ...given } = line.values;
    if (!isFirst(line, folded(name))) return [];
    const route = names && stagesCalled(book, names);
    if (names && !route) return findings.refuse(line, 'stages', pastLimit.stages) ?? [];
    const before = known(name);
    const service = before ?? { id: newRecordId(), name, leadDays: usualLeadDays, stageIds: [] };
    const details = { leadDays: service.leadDays, ...given };
    const changes = differs(planning, line, {
      title: service.name,
      before: before && {
        ...before,
        stages: before.stageIds.flatMap((id) => stageNames.get(id) ?? []),
      },
      given: { ...details, ...(route && { stages: route.map((stage) => stage.name) }) },
    });
    const stageIds = route?.map(({ id }) => id) ?? service.stageIds;
    return changes ? [{ ...details, id: service.id, name: service.name, stageIds }] : [];
  });
  const routes = services.map(({ stageIds }) => stageIds);
  return { stages: arrangedStages(planning, book, routes), services };
}
