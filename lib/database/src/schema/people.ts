import { memberRoles } from '@pontiva/domain/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, withinLab } from '../columns';
import { clients } from './clients';
import { labColumn } from './labs';

export const memberRole = pgEnum('member_role', memberRoles);

/** A person, who may be a member of several labs. */
export const accounts = pgTable('accounts', {
  id: idColumn(),
  email: text().notNull().unique('accounts_email'),
  passwordHash: text().notNull(),
  /** Where signing in leads a member of several labs. */
  lastLabId: uuid(),
  deletionRequestedAt: instantColumn(),
  createdAt: instantColumn().notNull(),
});

/** A person has one at a time: asking again replaces it. */
export const signInCodes = pgTable('sign_in_codes', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instantColumn().notNull(),
});

export const members = pgTable(
  'members',
  {
    id: idColumn(),
    labId: labColumn(),
    /** Null once the account is erased. */
    userId: uuid().references(() => accounts.id),
    role: memberRole().notNull(),
    clientId: uuid(),
    displayName: text().notNull(),
    active: boolean().notNull().default(true),
  },
  (member) => [
    unique('members_in_lab').on(member.labId, member.id),
    unique('members_once_per_lab').on(member.userId, member.labId),
    withinLab('members_client', member, member.clientId, clients),
    check(
      'members_client_role',
      sql`(${member.role} = 'client') = (${member.clientId} is not null)`,
    ),
  ],
);

/** One signed-in device. Deleting the row signs it out. */
export const logins = pgTable(
  'logins',
  {
    id: idColumn(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    refreshHash: text().notNull().unique('logins_refresh'),
    previousRefreshHash: text().unique('logins_previous_refresh'),
    userAgent: text().notNull(),
    createdAt: instantColumn().notNull(),
    refreshedAt: instantColumn().notNull(),
    /** When the device showed that it got the latest refresh token. Null until it does. */
    refreshArrivedAt: instantColumn(),
    expiresAt: instantColumn().notNull(),
  },
  (login) => [index('logins_member').on(login.memberId)],
);

export const invites = pgTable(
  'invites',
  {
    id: idColumn(),
    labId: labColumn(),
    code: text().notNull().unique('invites_code'),
    role: memberRole().notNull(),
    clientId: uuid(),
    /** Forgotten once the invite is used or revoked. */
    email: text(),
    createdBy: uuid().notNull(),
    expiresAt: instantColumn().notNull(),
    usedBy: uuid(),
    revokedAt: instantColumn(),
  },
  (invite) => [
    index('invites_lab').on(invite.labId, invite.id),
    withinLab('invites_client', invite, invite.clientId, clients),
    withinLab('invites_maker', invite, invite.createdBy, members),
    withinLab('invites_user', invite, invite.usedBy, members),
  ],
);
