import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/invites';
import { invites } from '@pontiva/database/schema/people';
import { dayMs } from '@pontiva/domain/calendar';
import type { WriteContext } from '../../core/context';
import { found } from '../../core/refusal';
import { typeableCode } from '../../core/secrets';
import { queueLetter } from '../../jobs/mail';
import { clientById } from '../clients/clients';

const validDays = 7;

export async function makeInvite(
  context: WriteContext,
  body: BodyOf<typeof api.issueInvite>,
): Promise<typeof invites.$inferSelect> {
  const { db, lab, member, now, runtime } = context;
  if (body.clientId) await clientById(context, body.clientId);
  const code = typeableCode();
  const expiresAt = new Date(now.getTime() + validDays * dayMs);
  if (body.email) {
    await queueLetter(context, {
      to: body.email,
      subject: `${lab.name} invites you to Pontiva`,
      text: `Join ${lab.name} here:\n${runtime.settings.publicUrl}/join?code=${code}\n\nYour invite code is ${code}. It works once, for ${validDays} days.`,
    });
  }
  return found(
    await db
      .insert(invites)
      .values({ ...body, labId: lab.id, code, createdBy: member.id, expiresAt })
      .returning(),
    'invite',
  );
}
