import { newRecordId } from '@pontiva/database/columns';
import { statement } from '@pontiva/database/connection';
import { memberNotifications } from '@pontiva/database/schema/notifications';
import type { Channels } from '@pontiva/domain/hearing';
import type { NotificationKind } from '@pontiva/domain/vocabulary';
import { sql } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { isAddressed, openChannels, possibleHearers, type Audience } from './hearers';

export interface News {
  type: NotificationKind;
  /** Also goes out by mail and push: no patient reference, person's name, comment or reason. */
  text: string;
  orderId: string | null;
  entryId?: string;
  to: Audience;
}

/** One piece of news, in one person's list. */
export interface WrittenNotice extends News {
  id: string;
  memberId: string;
  channels: Channels;
}

// Takes its rows as JSON, so that one prepared statement serves any number of them.
const insertNotices = statement('insert_notices', (db) =>
  db.insert(memberNotifications).select(
    sql`select id, lab_id, member_id, order_id, entry_id, type, text, false, created_at
        from json_populate_recordset(null::member_notifications, ${sql.placeholder('rows')})`,
  ),
);

/** Puts the news in the list of everyone whom it concerns, in two statements. */
export async function writeNotices(
  context: LabContext,
  everyNews: News[],
): Promise<WrittenNotice[]> {
  const { db, lab, now, runtime } = context;
  const hearers = await possibleHearers(
    context,
    everyNews.map((news) => news.to),
  );
  const notices = everyNews.flatMap((news) =>
    hearers
      .filter((hearer) => isAddressed(hearer, news.type, news.to))
      .map((hearer) => ({
        ...news,
        id: newRecordId(),
        memberId: hearer.id,
        channels: openChannels(runtime, hearer, news.type),
      })),
  );
  const rows = notices.map(({ id, memberId, orderId, entryId, type, text }) => ({
    id,
    lab_id: lab.id,
    member_id: memberId,
    order_id: orderId,
    entry_id: entryId,
    type,
    text,
    created_at: now,
  }));
  if (rows.length > 0) await insertNotices(db).execute({ rows: JSON.stringify(rows) });
  return notices;
}
