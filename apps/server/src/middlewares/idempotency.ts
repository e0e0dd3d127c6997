import { statement } from '@pontiva/database/connection';
import { rememberedReplies } from '@pontiva/database/schema/plumbing';
import { and, eq, sql } from 'drizzle-orm';
import type { Request } from 'express';
import type { LabContext, MemberRecord } from '../core/context';
import { refuse } from '../core/refusal';

const longestKey = 200;

const recallReply = statement('recall_reply', (db) =>
  db
    .select()
    .from(rememberedReplies)
    .where(
      and(
        eq(rememberedReplies.memberId, sql.placeholder('memberId')),
        eq(rememberedReplies.key, sql.placeholder('key')),
      ),
    ),
);

const rememberReply = statement('remember_reply', (db) =>
  db.insert(rememberedReplies).values({
    memberId: sql.placeholder('memberId'),
    key: sql.placeholder('key'),
    fingerprint: sql.placeholder('fingerprint'),
    sealedBody: sql.placeholder('sealedBody'),
    createdAt: sql.placeholder('createdAt'),
  }),
);

/**
 * Runs `work` unless this member sent this Idempotency-Key before. The reply is stored in the
 * write's own transaction, and a simultaneous repeat waits for the lab's turn and then finds it.
 */
export async function onlyOnce(
  {
    db,
    member,
    now,
    runtime,
  }: Pick<LabContext, 'db' | 'now' | 'runtime'> & {
    member: Partial<MemberRecord> & { id: string };
  },
  request: Request,
  input: unknown,
  work: () => Promise<string>,
): Promise<string> {
  const key = request.get('idempotency-key');
  if (!key) return work();
  if (key.length > longestKey)
    throw refuse.field(
      'Idempotency-Key',
      `An Idempotency-Key has at most ${longestKey} characters.`,
    );

  // The reply was cut to fit the member's role and client, so it is not given out under others.
  const fingerprint = runtime.secrets.fingerprintOf(
    JSON.stringify([request.method, request.path, input, member.role, member.clientId]),
  );
  const [earlier] = await recallReply(db).execute({ memberId: member.id, key });
  if (earlier?.fingerprint === fingerprint) return runtime.secrets.unseal(earlier.sealedBody);
  if (earlier)
    throw refuse.conflict(
      'idempotency_key_reused',
      'That Idempotency-Key was already used for a different request.',
    );

  const body = await work();
  await rememberReply(db).execute({
    memberId: member.id,
    key,
    fingerprint,
    sealedBody: runtime.secrets.seal(body),
    createdAt: now,
  });
  return body;
}
