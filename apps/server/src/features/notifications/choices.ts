import type { hearingChanges, hearingView } from '@pontiva/contract/schemas/notifications';
import { hearingChoices } from '@pontiva/database/schema/notifications';
import { channelsFor, kindsHeardBy } from '@pontiva/domain/hearing';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { ReadContext, WriteContext } from '../../core/context';

type HearingView = z.input<typeof hearingView>;

async function storedChoices({
  db,
  member,
}: ReadContext): Promise<typeof hearingChoices.$inferSelect> {
  const [stored] = await db
    .select()
    .from(hearingChoices)
    .where(eq(hearingChoices.memberId, member.id));
  return stored ?? { memberId: member.id, everyMove: false, channels: {} };
}

export async function ownHearing(context: ReadContext): Promise<HearingView> {
  const { member, runtime } = context;
  const { everyMove, channels } = await storedChoices(context);
  return {
    available: { push: runtime.pushSender !== undefined, mail: runtime.mailer !== undefined },
    everyMove,
    kinds: kindsHeardBy[member.role].map((type) => ({
      type,
      ...channelsFor(member.role, type, channels),
    })),
  };
}

export async function changeHearing(
  context: WriteContext,
  { kinds = [], everyMove }: z.output<typeof hearingChanges>,
): Promise<HearingView> {
  const choices = await storedChoices(context);
  choices.everyMove = everyMove ?? choices.everyMove;
  for (const { type, ...changed } of kinds)
    choices.channels[type] = { ...choices.channels[type], ...changed };
  await context.db
    .insert(hearingChoices)
    .values(choices)
    .onConflictDoUpdate({ target: hearingChoices.memberId, set: choices });
  return ownHearing(context);
}
