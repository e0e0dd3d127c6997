import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { corner, touchTarget } from '@/constants/tokens';
import type { LocalFile } from '@/lib/files/local-file';
import { themedStyles } from '@/lib/theme';
import { PhotoTile } from './PhotoTile';

const useStyles = themedStyles((palette) => ({
  target: {
    position: 'absolute',
    right: 0,
    width: touchTarget,
    height: touchTarget,
    padding: 4,
    alignItems: 'flex-end',
    borderRadius: corner.field,
  },
  disc: { padding: 3, borderRadius: corner.pill, backgroundColor: palette.sidebar },
}));

interface DraftPhotosOptions<Photo> {
  photos: Photo[];
  onRemove: (photo: Photo) => void;
}

/** Photos that are chosen and not yet sent. */
export function DraftPhotos<Photo extends LocalFile>({
  photos,
  onRemove,
}: DraftPhotosOptions<Photo>): ReactNode {
  const styles = useStyles();
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo) => (
        <View key={photo.uri}>
          <PhotoTile uri={photo.uri} />
          <Tappable
            aria-label={`Remove ${photo.name}`}
            style={styles.target}
            onPress={() => onRemove(photo)}
          >
            <View style={styles.disc}>
              <Icon name="close" size={14} paint="onSidebar" />
            </View>
          </Tappable>
        </View>
      ))}
    </Row>
  );
}
