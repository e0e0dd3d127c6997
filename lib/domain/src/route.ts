/**
 * One route through the stages of several services: each stage once, keeping every service's own
 * order. `labOrder` settles ties and contradictions, and stages that it lacks are left out.
 */
export function mergeRoutes(
  lists: readonly (readonly string[])[],
  labOrder: readonly string[],
): string[] {
  const directlyAhead = new Map<string, Set<string>>();
  for (const list of lists) {
    for (const [place, stage] of list.entries()) {
      const earlier = directlyAhead.get(stage) ?? new Set();
      list.slice(0, place).forEach((other) => earlier.add(other));
      directlyAhead.set(stage, earlier);
    }
  }
  const waiting = new Set(labOrder.filter((stage) => directlyAhead.has(stage)));

  /** Every waiting stage that must come before `stage`, directly or through others. */
  function ahead(stage: string): Set<string> {
    const reached = new Set([stage]);
    for (const later of reached) {
      for (const earlier of directlyAhead.get(later) ?? [])
        if (waiting.has(earlier)) reached.add(earlier);
    }
    return reached;
  }

  const route: string[] = [];
  while (waiting.size > 0) {
    const blockers = new Map([...waiting].map((stage) => [stage, ahead(stage)]));
    // A stage may go when all that blocks it is blocked by it too, which is a contradiction.
    const next = [...waiting]
      .filter((stage) =>
        [...(blockers.get(stage) ?? [])].every((other) => blockers.get(other)?.has(stage)),
      )
      .slice(0, 1);
    route.push(...next);
    next.forEach((stage) => waiting.delete(stage));
  }
  return route;
}
