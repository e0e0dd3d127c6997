/**
 * One route through the stages of several services: each stage once, keeping every service's own
 * order. `labOrder` settles ties and contradictions, and stages that it lacks are left out.
 */
export function mergeRoutes(
  lists: readonly (readonly string[])[],
  labOrder: readonly string[],
): string[] {
  let waiting = labOrder.filter((stage) => lists.some((list) => list.includes(stage)));

  /** Every waiting stage that must come before `stage`, directly or through others. */
  function ahead(stage: string): Set<string> {
    const reached = new Set([stage]);
    for (const later of reached) {
      for (const list of lists) {
        for (const earlier of list.slice(0, Math.max(0, list.indexOf(later))))
          if (waiting.includes(earlier)) reached.add(earlier);
      }
    }
    return reached;
  }

  const route: string[] = [];
  while (waiting.length > 0) {
    const blockers = new Map(waiting.map((stage) => [stage, ahead(stage)]));
    // A stage may go when all that blocks it is blocked by it too, which is a contradiction.
    const next = waiting
      .filter((stage) =>
        [...(blockers.get(stage) ?? [])].every((other) => blockers.get(other)?.has(stage)),
      )
      .slice(0, 1);
    route.push(...next);
    waiting = waiting.filter((stage) => !next.includes(stage));
  }
  return route;
}
