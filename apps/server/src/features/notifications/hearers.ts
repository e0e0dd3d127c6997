import { statement } from '@pontiva/database/connection';
import { hearingChoices, pushDevices } from '@pontiva/database/schema/notifications';
import { logins, members } from '@pontiva/database/schema/people';
import { channelsFor, type ChannelChoices, type Channels } from '@pontiva/domain/hearing';
import type { NotificationKind, Role } from '@pontiva/domain/vocabulary';
import { and, eq, exists, sql } from 'drizzle-orm';
import type { LabContext, Runtime } from '../../core/context';

export interface Audience {
  admins?: boolean;
  assigneeId?: string | null;
  clientId?: string | null;
}

export interface Hearer {
  id: string;
  role: Role;
  clientId: string | null;
  everyMove: boolean | null;
  choices: ChannelChoices | null;
  hasDevice: boolean;
}

const selectHearers = statement('hearers', (db) =>
  db
    .select({
      id: members.id,
      role: members.role,
      clientId: members.clientId,
      everyMove: hearingChoices.everyMove,
      choices: hearingChoices.channels,
      hasDevice: exists(
        db
          .select({ loginId: logins.id })
          .from(logins)
          .innerJoin(pushDevices, eq(pushDevices.loginId, logins.id))
          .where(eq(logins.memberId, members.id)),
      ).mapWith(Boolean),
    })
    .from(members)
    .leftJoin(hearingChoices, eq(hearingChoices.memberId, members.id))
    .where(
      and(
        eq(members.labId, sql.placeholder('labId')),
        eq(members.active, true),
        sql`(${members.role} = 'admin' or ${members.id} = any(${sql.placeholder('memberIds')})
          or ${members.clientId} = any(${sql.placeholder('clientIds')}))`,
      ),
    ),
);

/** Everyone who may belong to one of the audiences. Nobody is told of their own action. */
export async function possibleHearers(
  { db, lab, member }: LabContext,
  audiences: Audience[],
): Promise<Hearer[]> {
  const idsOf = (field: 'assigneeId' | 'clientId'): string[] => [
    ...new Set(audiences.flatMap((audience) => audience[field] ?? [])),
  ];
  const hearers = await selectHearers(db).execute({
    labId: lab.id,
    memberIds: idsOf('assigneeId'),
    clientIds: idsOf('clientId'),
  });
  return hearers.filter(({ id }) => id !== member?.id);
}

export function isAddressed(hearer: Hearer, type: NotificationKind, to: Audience): boolean {
  if (hearer.role === 'client') return hearer.clientId === to.clientId;
  if (hearer.id === to.assigneeId) return true;
  if (hearer.role !== 'admin' || !to.admins) return false;
  return type !== 'stage_changed' || hearer.everyMove === true;
}

/** The channels that the person wants, and that can reach them. */
export function openChannels(
  { pushSender, mailer }: Runtime,
  hearer: Hearer,
  type: NotificationKind,
): Channels {
  const { push, mail } = channelsFor(hearer.role, type, hearer.choices);
  return {
    push: push && hearer.hasDevice && pushSender !== undefined,
    mail: mail && mailer !== undefined,
  };
}
