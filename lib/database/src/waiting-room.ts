type Admit = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs at most `places` pieces of work for one key at a time, and the rest in their order. */
export function waitingRoom(places: number): Admit {
  const lines = new Map<string, { inside: number; waiting: (() => void)[] }>();
  return async (key, work) => {
    const line = lines.get(key) ?? { inside: 0, waiting: [] };
    lines.set(key, line);
    if (line.inside < places) line.inside += 1;
    else await new Promise<void>((enter) => line.waiting.push(enter));
    try {
      return await work();
    } finally {
      const next = line.waiting.shift();
      if (next) next();
      else line.inside -= 1;
      if (line.inside === 0) lines.delete(key);
    }
  };
}
