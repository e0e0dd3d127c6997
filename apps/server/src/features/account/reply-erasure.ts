import type { Db } from '@pontiva/database/connection';
import { members } from '@pontiva/database/schema/people';
import { rememberedReplies } from '@pontiva/database/schema/plumbing';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Secrets } from '../../core/secrets';
import type { AccountWrite } from '../auth/turns';

type Reply = typeof rememberedReplies.$inferSelect;

const repliesPerBatch = 500;

function readable({ unseal }: Secrets, { sealedBody }: Reply): string {
  try {
    return unseal(sealedBody);
  } catch {
    // It was sealed under an earlier TOKEN_SECRET, so nobody can read it.
    return '';
  }
}

async function* repliesInLab(db: Db, labId: string): AsyncGenerator<Reply> {
  const { memberId, key } = rememberedReplies;
  let last: Reply | undefined;
  do {
    const batch = await db
      .select(getTableColumns(rememberedReplies))
      .from(rememberedReplies)
      .innerJoin(members, and(eq(members.id, memberId), eq(members.labId, labId)))
      .where(last && sql`(${memberId}, ${key}) > (${last.memberId}, ${last.key})`)
      .orderBy(memberId, key)
      .limit(repliesPerBatch);
    yield* batch;
    last = batch[repliesPerBatch - 1];
  } while (last);
}

/** Colleagues' remembered replies are rewritten, as deleting them would let a repeat run twice. */
export async function eraseFromReplies(
  { db, runtime: { secrets } }: AccountWrite,
  labId: string,
  rewrite: (json: string) => string,
): Promise<void> {
  for await (const reply of repliesInLab(db, labId)) {
    const body = readable(secrets, reply);
    const cleaned = body && rewrite(body);
    if (cleaned !== body)
      await db
        .update(rememberedReplies)
        .set({ sealedBody: secrets.seal(cleaned) })
        .where(
          and(eq(rememberedReplies.memberId, reply.memberId), eq(rememberedReplies.key, reply.key)),
        );
  }
}
