import type { Day } from '@pontiva/domain/calendar';
import type { Question } from '../preview';
import { conventionOf, type Convention, type Way } from './conventions';
import { isFilled, type Cell } from './sheet';
import { cellAt, placeOf, type Line, type Table } from './table';

/** A cell's text where it first appears, with what each way that fits it makes of it. */
interface Sample {
  line: Line;
  field: string;
  readings: Map<Way, string>;
}

export interface Settled {
  /** None for a cell that is wrong, and several for one that waits for the answer. */
  readingsOf: (cell: Cell) => string[];
  question?: Question;
}

function samplesOf(table: Table, convention: Convention, today: Day): Map<Cell, Sample> {
  const samples = new Map<Cell, Sample>();
  const fields = Object.entries(table.layout.fields);
  for (const line of table.lines) {
    for (const [field, { holds }] of fields) {
      const cell = cellAt(table, line, field);
      if (!isFilled(cell) || conventionOf(holds, cell) !== convention || samples.has(cell))
        continue;
      const readings = convention.ways.flatMap((way) => {
        const reading = way.read(cell, today);
        return reading === null ? [] : [[way, reading] as const];
      });
      samples.set(cell, { line, field, readings: new Map(readings) });
    }
  }
  return samples;
}

function readingsBy(ways: Way[], sample?: Sample): string[] {
  return [...new Set(ways.flatMap((way) => sample?.readings.get(way) ?? []))];
}

/**
 * One cell that can be read only one way settles it for the file: 14/10 tells how to read 03/04.
 * Where none does, or where cells contradict each other, the person is asked.
 */
export function settle(table: Table, convention: Convention, today: Day, answer?: string): Settled {
  const samples = samplesOf(table, convention, today);
  const readable = [...samples.values()].filter(({ readings }) => readings.size > 0);
  const fitting = convention.ways.filter((way) =>
    readable.every(({ readings }) => readings.has(way)),
  );
  const possible = fitting.length > 0 ? fitting : convention.ways;
  const ways = answer ? convention.ways.filter(({ name }) => name === answer) : possible;
  const doubtful = readable.find((sample) => readingsBy(possible, sample).length > 1);
  return {
    readingsOf: (cell) => readingsBy(ways, samples.get(cell)),
    question: doubtful && {
      ...placeOf(table, doubtful.line, doubtful.field),
      name: convention.name,
      text: convention.question,
      choices: [...doubtful.readings]
        .filter(([way]) => possible.includes(way))
        .map(([way, reading]) => ({ value: way.name, label: convention.inWords(reading) })),
      answer: answer ?? null,
    },
  };
}
