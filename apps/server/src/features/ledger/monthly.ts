import type { QueryOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/entries';
import { monthlyPayables } from '@pontiva/database/schema/entries';
import { labs } from '@pontiva/database/schema/labs';
import {
  dayAt,
  daysAfter,
  monthCloses,
  monthOpens,
  monthsAfter,
  type Day,
} from '@pontiva/domain/calendar';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { LabContext, LabWriteContext, Runtime } from '../../core/context';
import { writeForLab } from '../../core/lab-write';
import { byId, keyset, type Page } from '../../core/paging';
import { found, refuse } from '../../core/refusal';
import { idInScope, inScope } from '../../core/scope';
import { issueEntry } from './invoicing';
import { announceMoney } from './news';
import type { EntryRecord } from './records';

type MonthlyRecord = typeof monthlyPayables.$inferSelect;
type Wording = Pick<MonthlyRecord, 'counterparty' | 'category' | 'description' | 'amount'>;

const isRunning = isNull(monthlyPayables.stoppedAt);
const mostMonthsBack = 12;

function wordingOf({ counterparty, category, description, amount }: Wording): Wording {
  return { counterparty, category, description, amount };
}

/** Makes each payable of the series that falls due by the end of this month, and no other. */
async function catchUp(context: LabWriteContext, monthly: MonthlyRecord): Promise<void> {
  let { monthsMade, nextDueDate } = monthly;
  while (nextDueDate <= monthCloses(context.today)) {
    await issueEntry(context, {
      ...wordingOf(monthly),
      kind: 'payable',
      issueDate: monthOpens(nextDueDate),
      dueDate: nextDueDate,
      monthlyId: monthly.id,
      monthlyIndex: monthsMade,
    });
    monthsMade += 1;
    // Counted from the first, so that the 31st comes back after a shorter month.
    nextDueDate = monthsAfter(monthly.firstDueDate, monthsMade);
  }
  await context.db
    .update(monthlyPayables)
    .set({ monthsMade, nextDueDate })
    .where(eq(monthlyPayables.id, monthly.id));
}

/** Stores a payable as the first of a monthly series. */
export async function startMonthly(
  context: LabWriteContext,
  { issueDate, dueDate, ...wording }: Wording & { issueDate: Day; dueDate: Day },
): Promise<EntryRecord> {
  if (dueDate < monthsAfter(context.today, -mostMonthsBack))
    throw refuse.field('dueDate', 'A monthly payable can start at most a year back.');
  const series = { firstDueDate: dueDate, monthsMade: 1, nextDueDate: monthsAfter(dueDate, 1) };
  const monthly = found(
    await context.db
      .insert(monthlyPayables)
      .values({ ...wordingOf(wording), ...series, labId: context.lab.id })
      .returning(),
    'monthly payable',
  );
  const first = await issueEntry(context, {
    ...wordingOf(wording),
    kind: 'payable',
    issueDate,
    dueDate,
    monthlyId: monthly.id,
    monthlyIndex: 0,
  });
  await catchUp(context, monthly);
  return first;
}

export async function rewordMonthly(
  { db }: LabWriteContext,
  id: string,
  wording: Wording,
): Promise<void> {
  await db.update(monthlyPayables).set(wordingOf(wording)).where(eq(monthlyPayables.id, id));
}

export async function stopMonthly(context: LabWriteContext, id: string): Promise<MonthlyRecord> {
  announceMoney(context, null);
  return found(
    await context.db
      .update(monthlyPayables)
      .set({ stoppedAt: context.now })
      .where(idInScope(monthlyPayables, context.scope, id))
      .returning(),
    'monthly payable',
  );
}

export async function monthlyPage(
  { db, scope }: LabContext,
  query: QueryOf<typeof api.listMonthlyPayables>,
): Promise<Page<MonthlyRecord>> {
  const page = keyset(query, [byId(monthlyPayables.id)]);
  return page.toPage(
    await db
      .select()
      .from(monthlyPayables)
      .where(and(inScope(monthlyPayables, scope), isRunning, page.afterCursor))
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
  );
}

export async function makeMonthlyPayables(runtime: Runtime): Promise<void> {
  // No lab's calendar is more than a day ahead of UTC's.
  const horizon = monthCloses(daysAfter(dayAt(runtime.clock.now(), 'UTC'), 1));
  const mayBeDue = and(isRunning, lte(monthlyPayables.nextDueDate, horizon));
  const waiting = await runtime.database.db
    .selectDistinct({ labId: labs.id })
    .from(monthlyPayables)
    .innerJoin(labs, eq(labs.id, monthlyPayables.labId))
    .where(and(mayBeDue, isNull(labs.closedAt)));
  for (const { labId } of waiting)
    await writeForLab(runtime, labId, async (context) => {
      const due = await context.db
        .select()
        .from(monthlyPayables)
        .where(and(inScope(monthlyPayables, context.scope), mayBeDue));
      for (const monthly of due) await catchUp(context, monthly);
    });
}
