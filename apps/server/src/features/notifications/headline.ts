import type { NotificationKind } from '@pontiva/domain/vocabulary';

const tallies = [
  { type: 'overdue', one: 'order overdue', many: 'orders overdue' },
  { type: 'due_soon', one: 'order due soon', many: 'orders due soon' },
  { type: 'payment_due', one: 'payment falling due', many: 'payments falling due' },
];

/** One notice in its own words, or a morning's reminders counted up. */
export function headlineOf(notices: { type: NotificationKind; text: string }[]): string {
  if (notices.length <= 1) return notices[0]?.text ?? '';
  const parts = tallies.flatMap(({ type, one, many }) => {
    const count = notices.filter((notice) => notice.type === type).length;
    return count === 0 ? [] : `${count} ${count === 1 ? one : many}`;
  });
  return `${new Intl.ListFormat('en-GB').format(parts)}.`;
}
