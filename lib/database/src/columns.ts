import { date, foreignKey, numeric, timestamp, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Ids rise with time, so new rows sit together in an index and sort by age. */
export const newRecordId = (): string => v7();

export const idColumn = () => uuid().primaryKey().$defaultFn(newRecordId);
export const moneyColumn = () => numeric({ precision: 12, scale: 2 });
export const dayColumn = () => date({ mode: 'string' });
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** A foreign key that includes the lab, so that a row can never point into another lab. */
export function withinLab(
  name: string,
  from: { labId: AnyPgColumn },
  column: AnyPgColumn,
  to: { labId: AnyPgColumn; id: AnyPgColumn },
) {
  return foreignKey({ name, columns: [from.labId, column], foreignColumns: [to.labId, to.id] });
}
