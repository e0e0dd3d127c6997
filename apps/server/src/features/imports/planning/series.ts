// What invoices and orders share: they are only ever added, once, and each takes a number.
import { hash } from 'node:crypto';
import { newRecordId } from '@pontiva/database/columns';
import type { Series } from '../next-numbers';
import type { Line } from '../reading/table';
import type { Writes } from '../storing';
import { firstOnly, type Planning } from './planning';

export interface Candidate {
  line: Line;
  title: string;
  mark: string;
}

const digestLength = 12;
const twinsNamed = 10;

const digestOf = (facts: unknown): string =>
  hash('sha256', JSON.stringify(facts), 'base64url').slice(0, digestLength);

/** Its first half says which record it is, and its second what the file said of it. */
export const markOf = (identity: unknown[], content: unknown[]): string =>
  digestOf(identity) + digestOf(content);

const identityIn = (mark: string): string => mark.slice(0, digestLength);

/** 2291 for "2291", "#2291" or "INV-2291". None for "2026/14", which only text can keep. */
export function ownNumberIn(label: string | undefined): number | undefined {
  return Number(/^\D*(\d{1,9})$/.exec(label ?? '')?.[1]) || undefined;
}

/** The file's own label, where the number alone does not show it. */
export const labelToKeep = (label: string | undefined): string | undefined =>
  label === String(ownNumberIn(label)) ? undefined : label;

export function remarkOnTwins({ findings }: Planning, lines: Line[]): void {
  const seen = new Set<string>();
  const twins = lines.filter(({ cells }) => seen.size === seen.add(cells.join('\t')).size);
  if (twins.length === 0) return;
  const named = twins
    .slice(0, twinsNamed)
    .map(({ row }) => row)
    .join(', ');
  const more = twins.length > twinsNamed ? ` and ${twins.length - twinsNamed} more` : '';
  findings.remarks.push(
    twins.length === 1
      ? `Row ${named} repeats an earlier row. Both are added.`
      : `Rows ${named}${more} repeat earlier rows. All are added.`,
  );
}

/** Leaves out what an earlier import added. Of two equal rows, each needs a mark of its own. */
export function notYetImported<Each extends Candidate>(
  { held, findings }: Planning,
  candidates: Each[],
  identifyingField: (candidate: Each) => string,
): Each[] {
  const unclaimed = new Map<string, number>();
  for (const mark of held.numbering.marks) unclaimed.set(mark, (unclaimed.get(mark) ?? 0) + 1);
  const unknown = candidates.filter(({ line, title, mark }) => {
    const count = unclaimed.get(mark);
    if (!count) return true;
    unclaimed.set(mark, count - 1);
    findings.note(line, 'unchanged', title, () => 'Imported before');
    return false;
  });
  const altered = new Set(
    [...unclaimed].flatMap(([mark, count]) => (count > 0 ? [identityIn(mark)] : [])),
  );
  return unknown.filter(
    (candidate) =>
      !altered.has(identityIn(candidate.mark)) ||
      findings.refuse(
        candidate.line,
        identifyingField(candidate),
        'This was imported before with other details. Change it in Pontiva, and take this row out.',
      ),
  );
}

/** Keeps the file's own numbers, and gives the rest the next ones after the highest. */
export function numbered<Each extends Candidate & { ownNumber?: number }>(
  planning: Planning,
  series: Series,
  candidates: Each[],
): (Each & { number: number })[] {
  const { held, findings } = planning;
  const taken = new Set(held.numbering.taken);
  const isFirst = firstOnly(planning, 'number', 'number');
  let last = Math.max(held.numbering.last, ...candidates.map(({ ownNumber = 0 }) => ownNumber));
  return candidates.flatMap((candidate) => {
    const { line, ownNumber: number = ++last } = candidate;
    if (taken.has(number))
      return findings.refuse(line, 'number', `The lab has an ${series} ${number} already.`) ?? [];
    return isFirst(line, number) ? [{ ...candidate, number }] : [];
  });
}

/** Moves the lab's counter past the numbers given, and remembers what was added. */
export function seriesWrites(
  { held }: Planning,
  series: Series,
  added: (Candidate & { number?: number })[],
): Writes {
  if (added.length === 0) return {};
  const last = Math.max(held.numbering.last, ...added.map(({ number = 0 }) => number));
  return {
    labCounters: [{ series, last }],
    importMarks: [{ id: newRecordId(), series, marks: added.map(({ mark }) => mark) }],
  };
}
