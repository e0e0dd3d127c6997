import type { BenchTime } from './bench-time';

/** A stay that ended within the history. Instants are in milliseconds. */
export interface PastStay {
  stageId: string;
  enteredAt: number;
  leftAt: number;
  units: number;
}

export interface StagePace {
  /** Working days that an order stays when little is ahead of it. */
  quickStay: number;
  /** Units that the stage finishes on a busy day. */
  unitsPerDay: number;
}

/** Below this many stays, a stage's history is too thin to go by. */
const enoughStays = 10;

function quantile(values: number[], share: number): number {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;
}

function paceOf(stays: PastStay[], time: BenchTime): StagePace {
  const unitsByDay = new Map<number, number>();
  const lengths: number[] = [];
  for (const { enteredAt, leftAt, units } of stays) {
    const left = time.at(leftAt);
    const day = Math.ceil(left);
    unitsByDay.set(day, (unitsByDay.get(day) ?? 0) + units);
    lengths.push(left - time.at(enteredAt));
  }
  return {
    quickStay: quantile(lengths, 0.25),
    unitsPerDay: Math.max(1, quantile([...unitsByDay.values()], 0.75)),
  };
}

export function stagePaces(stays: readonly PastStay[], time: BenchTime): Map<string, StagePace> {
  const paces = new Map<string, StagePace>();
  for (const stageId of new Set(stays.map((stay) => stay.stageId))) {
    const own = stays.filter((stay) => stay.stageId === stageId);
    if (own.length >= enoughStays) paces.set(stageId, paceOf(own, time));
  }
  return paces;
}
