import { readFile } from 'node:fs/promises';
import type { ImportKind } from '@pontiva/domain/vocabulary';
import type { ReadContext, WriteContext } from '../../core/context';
import type { ReceivedFile } from '../../core/received-files';
import { Refusal, refuse } from '../../core/refusal';
import { announceToLab } from '../../realtime/announcing';
import { inThread } from '../../threads/run';
import { holdingsFor } from './holdings';
import type { Plan } from './planning/plan';
import type { CellPlace, Choices, Preview } from './preview';
import { storeBatches } from './storing';

interface Sent {
  kind: ImportKind;
  bytes: Uint8Array;
  choices: Choices;
}

const faultsInDetail = 5;

const showingImports = [
  '/clients',
  '/services',
  '/stages',
  '/orders',
  '/board',
  '/finance',
  '/dashboard',
  '/reports',
  '/next-numbers',
];

async function planFor(context: ReadContext, sent: Sent, holdings: string): Promise<Plan> {
  const { runtime, lab, member, now, today } = context;
  const occasion = { lab, memberId: member.id, now, today };
  const plan = await inThread(runtime, 'planImport', { ...sent, holdings, occasion });
  if ('preview' in plan) return plan;
  throw plan.overLimit ? refuse.tooLarge(plan.fault) : refuse.field('file', plan.fault);
}

function ensureStorable({ obstacle, questions, refusals }: Preview): void {
  if (obstacle === null) return;
  const at = ({ row, column, letter }: CellPlace, text: string): [string, string] => [
    `rows.${row}.${column || letter}`,
    `Row ${row}, column ${column || letter}: ${text}`,
  ];
  const faults = [
    ...questions
      .filter(({ answer }) => !answer)
      .map((open) => at(open, `"${open.value}". ${open.text}`)),
    ...refusals.map((refusal) => at(refusal, refusal.cause)),
  ];
  const detail = [obstacle, ...faults.slice(0, faultsInDetail).map(([, text]) => text)];
  throw new Refusal(400, 'invalid', `Nothing was stored. ${detail.join(' ')}`, {
    file: obstacle,
    ...Object.fromEntries(faults),
  });
}

/** Reads and checks the file outside the lab's turn, so that the turn is held only to write. */
export async function prepareImport(
  reader: ReadContext,
  { key }: ReceivedFile,
  { commit, ...request }: Omit<Sent, 'bytes'> & { commit?: boolean },
): Promise<(context: WriteContext) => Promise<Preview>> {
  const { files } = reader.runtime;
  const sent = { ...request, bytes: await readFile(files.pathOf(key)) };
  await files.remove(key);
  const holdings = await holdingsFor(reader, sent.kind);
  const planned = await planFor(reader, sent, holdings);
  if (!commit) return () => Promise.resolve(planned.preview);

  return async (context) => {
    const present = await holdingsFor(context, sent.kind);
    const { preview, batches } =
      present === holdings ? planned : await planFor(context, sent, present);
    ensureStorable(preview);
    await storeBatches(context, batches);
    if (batches.length > 0) announceToLab(context, ...showingImports);
    return { ...preview, stored: true };
  };
}
