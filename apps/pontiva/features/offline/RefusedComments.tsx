import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { copyAndSay } from '@/lib/clipboard';
import { counted } from '@/lib/format';
import { isWaiting, type QueuedComment } from '@/lib/outbox/changes';
import { discardComment } from './comments';
import { ownOutbox, useOutbox } from './member-outbox';
import { Strip } from './Strip';

function RefusedComment({ comment }: { comment: QueuedComment }): ReactNode {
  const { id, orderNumber, text, photos, refusal = '' } = comment;
  return (
    <Card title={`Order #${orderNumber}`}>
      {text ? <AppText selectable>{text}</AppText> : null}
      {photos.length > 0 && <AppText paint="softInk">{counted(photos.length, 'photo')}</AppText>}
      <Notice tone="alarm" text={refusal} />
      <Row wrap>
        {text ? (
          <Button
            kind="outlined"
            label="Copy"
            onPress={() => void copyAndSay(text, 'Text copied.')}
          />
        ) : null}
        <Button kind="outlined" label="Try again" onPress={() => void ownOutbox().requeue(id)} />
        <Button kind="danger" label="Discard" onPress={() => void discardComment(id)} />
      </Row>
    </Card>
  );
}

function RefusalNews({ comments }: { comments: QueuedComment[] }): ReactNode {
  const [reviewing, setReviewing] = useState(false);
  return (
    <>
      <Strip
        tone="alarm"
        icon="alert-circle-outline"
        text={`${counted(comments.length, 'comment')} could not be sent.`}
        action={{ label: 'Review', onPress: () => setReviewing(true) }}
      />
      {reviewing && (
        <Sheet title="Unsent comments" onClose={() => setReviewing(false)}>
          {comments.map((comment) => (
            <RefusedComment key={comment.id} comment={comment} />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** Keeps what the person wrote within reach, even if they can no longer open its order. */
export function RefusedComments(): ReactNode {
  const refused = useOutbox(
    useShallow(({ changes }) =>
      changes.filter((change) => change.kind === 'comment').filter((one) => !isWaiting(one)),
    ),
  );
  return refused.length > 0 && <RefusalNews comments={refused} />;
}
