import { useListCommentsInfinite } from '@pontiva/queries/comments';
import type { OrderComment } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { Unloaded } from '@/components/ui/Placeholder';
import { pagedAfresh } from '@/lib/cache/paging';
import { itemsIn } from '@/lib/cache/reads';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useQueuedComments } from '../offline/comments';
import { Thumbnails } from '../photos/Thumbnails';
import { TopicBadge } from '../rework/TopicBadge';
import { Composer, type ComposerOptions } from './Composer';
import { Remark } from './Remark';
import { UnsentRemark } from './UnsentRemark';

function SentRemark({ comment }: { comment: OrderComment }): ReactNode {
  const { authorId, authorName, fromClinic, text, internal, photos, createdAt } = comment;
  const [{ member }, formats] = [useIdentity(), useFormats()];
  const who = authorId === member.id ? 'You' : `${authorName} · ${fromClinic ? 'Clinic' : 'Lab'}`;
  return (
    <Remark
      authorName={authorName}
      byline={`${who} · ${formats.moment(createdAt)}`}
      badge={<TopicBadge topic={comment.topic} />}
      text={text}
      internal={internal}
    >
      <Thumbnails photos={photos} />
    </Remark>
  );
}

export function CommentsCard({ order, inputRef }: ComposerOptions): ReactNode {
  const isClient = useIdentity().member.role === 'client';
  const thread = useListCommentsInfinite(order.id, { newestFirst: true }, pagedAfresh);
  const sent = itemsIn(thread.data).reverse();
  const unsent = useQueuedComments(order.id).filter(
    ({ key }) => !sent.some(({ draftId }) => draftId === key),
  );
  return (
    <Card title="Comments">
      {!thread.data && <Unloaded query={thread} />}
      {thread.data && sent.length + unsent.length === 0 && (
        <AppText paint="softInk">
          {isClient
            ? 'Ask the lab about this order, or send them a photo.'
            : 'Ask the clinic about this order, or leave a note for the lab.'}
        </AppText>
      )}
      <NextPageButton label="Show earlier comments" query={thread} />
      {sent.map((comment) => (
        <SentRemark key={comment.id} comment={comment} />
      ))}
      {unsent.map((comment) => (
        <UnsentRemark key={comment.key} comment={comment} />
      ))}
      <Composer order={order} inputRef={inputRef} />
    </Card>
  );
}
