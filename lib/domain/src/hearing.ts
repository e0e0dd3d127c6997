// Who hears of what, and by which channel.
import { workingDaysAfter, type Day, type WorkingCalendar } from './calendar';
import { lastDueSoonDay } from './deadlines';
import type { NotificationKind, Role } from './vocabulary';

/** The list in the app always fills. These reach a person who is not looking at it. */
export interface Channels {
  push: boolean;
  mail: boolean;
}

/** Only what a member has changed. */
export type ChannelChoices = Partial<Record<NotificationKind, Partial<Channels>>>;

const progress = ['stage_changed', 'on_hold', 'ready', 'delivered', 'cancelled'] as const;
const atTheBench = ['comment', 'assigned', ...progress, 'overdue', 'due_soon'] as const;

export const kindsHeardBy: Record<Role, readonly NotificationKind[]> = {
  admin: ['new_order', 'scan_received', ...atTheBench, 'payment_due'],
  technician: atTheBench,
  client: ['new_order', 'comment', ...progress, 'payment_due'],
};

/** These come together, once each morning. */
export const reminderKinds: readonly NotificationKind[] = ['overdue', 'due_soon', 'payment_due'];
export const reminderHour = 7;

const clinicActsOn: readonly NotificationKind[] = ['comment', 'on_hold', 'ready'];

export function channelsFor(
  role: Role,
  kind: NotificationKind,
  choices: ChannelChoices | null,
): Channels {
  const mail = reminderKinds.includes(kind) || (role === 'client' && clinicActsOn.includes(kind));
  return { push: true, mail, ...choices?.[kind] };
}

/** Reminders reach at least to the next working day, so that Friday's cover Monday. */
export function lastRemindedDay(today: Day, calendar: WorkingCalendar): Day {
  const [soon, nextWorking] = [lastDueSoonDay(today), workingDaysAfter(today, 1, calendar)];
  return nextWorking > soon ? nextWorking : soon;
}
