import type { Attachment } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { Row } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import { corner } from '@/constants/tokens';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { usePhoto } from './use-photo';

function Thumbnail({ photo, onPress }: { photo: Attachment; onPress: () => void }): ReactNode {
  return (
    <Tappable
      aria-label={`View ${photo.name}`}
      onPress={onPress}
      style={{ borderRadius: corner.field }}
    >
      <PhotoTile uri={usePhoto(photo.id, 'thumbnail').data} />
    </Tappable>
  );
}

export interface ThumbnailsOptions {
  photos: Attachment[];
  /** Further buttons for the viewer's bar. */
  actionsFor?: (photo: Attachment) => ReactNode;
}

/** Stored photos, each of which opens in the viewer. */
export function Thumbnails({ photos, actionsFor }: ThumbnailsOptions): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const open = photos.find(({ id }) => id === openId);
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo) => (
        <Thumbnail key={photo.id} photo={photo} onPress={() => setOpenId(photo.id)} />
      ))}
      {open && (
        <PhotoViewer
          photo={open}
          among={photos}
          actions={actionsFor?.(open)}
          onShow={setOpenId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Row>
  );
}
