import type { ComponentProps, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Meter } from '@/components/ui/Progress';
import { useIdentity } from '@/lib/login/state';
import { discardComment, type UnsentComment } from '../offline/comments';
import { PhotoTile } from '../photos/PhotoTile';
import { Remark } from './Remark';

const badges: Record<UnsentComment['state'], ComponentProps<typeof Badge>> = {
  sending: { label: 'Sending', icon: 'arrow-up' },
  queued: { label: 'Queued', icon: 'time-outline' },
  refused: { label: 'Not sent', icon: 'alert-circle', tone: 'alarm' },
};

export function UnsentRemark({ comment }: { comment: UnsentComment }): ReactNode {
  const { key, text, internal, photos, state, refusal, progress } = comment;
  const uploading = state === 'sending' && photos.length > 0;
  return (
    <Remark
      authorName={useIdentity().member.displayName}
      byline="You"
      badge={<Badge {...badges[state]} />}
      text={text}
      internal={internal}
    >
      {photos.length > 0 && (
        <Row wrap>
          {photos.map(({ uri }) => (
            <PhotoTile key={uri} uri={uri} />
          ))}
        </Row>
      )}
      {(uploading || state === 'refused') && (
        <Row>
          <Column grow>
            {uploading ? (
              <Meter label="Uploading photos" share={progress ?? 0} />
            ) : (
              <AppText variant="caption" paint="alarm">
                {refusal}
              </AppText>
            )}
          </Column>
          <Button
            kind="plain"
            label={uploading ? 'Cancel' : 'Discard'}
            onPress={() => void discardComment(key)}
          />
        </Row>
      )}
    </Remark>
  );
}
