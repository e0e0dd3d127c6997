import type { Day } from '@pontiva/domain/calendar';
import { folded } from '@pontiva/domain/folding';
import type { z } from 'zod';
import type { LabRecord } from '../../../core/context';
import type { ServiceRecord } from '../../catalogue/services';
import type { ClientRecord } from '../../clients/clients';
import type { Findings } from '../findings';
import type { Holdings } from '../holdings';
import type { Checked } from '../reading/records';
import type { Line } from '../reading/table';

export interface Occasion {
  lab: LabRecord;
  memberId: string;
  now: Date;
  today: Day;
}

/** What the planner of each kind works with. */
export interface Planning extends Occasion {
  held: Holdings;
  findings: Findings;
  records: <Schema extends z.ZodObject>(layout: { schema: Schema }) => Checked<z.output<Schema>>[];
}

/** Refuses the row when the lab has none by that name. */
type Finder<Found> = (line: Line, name: string) => Found | undefined;

export function byName<Named>(
  records: Named[],
  nameOf: (record: Named) => string,
): (name: string) => Named | undefined {
  const index = new Map(records.map((record) => [folded(nameOf(record)), record]));
  return (name) => index.get(folded(name));
}

export function clientFinder({ held, findings }: Planning): Finder<ClientRecord> {
  const find = byName(held.clients, (client) => client.clinicName);
  return (line, name) =>
    find(name) ??
    findings.refuse(
      line,
      'client',
      `There is no client "${name}". Check the spelling, or import your clients first.`,
    );
}

export function serviceFinder({ held, findings }: Planning): Finder<ServiceRecord> {
  const find = byName(held.services, (service) => service.name);
  return (line, name) =>
    find(name) ??
    findings.refuse(
      line,
      'service',
      `There is no service "${name}". Check the spelling, or import your services first.`,
    );
}

/** True for the first row with each key. A later one is refused, never merged into it. */
export function firstOnly(
  { findings }: Planning,
  field: string,
  what: string,
): (line: Line, key: string | number) => boolean {
  const firstRows = new Map<string | number, number>();
  return (line, key) => {
    const first = firstRows.get(key);
    if (first)
      findings.refuse(line, field, `Row ${first} has the same ${what}. Keep one of the two.`);
    else firstRows.set(key, line.row);
    return !first;
  };
}

export const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
