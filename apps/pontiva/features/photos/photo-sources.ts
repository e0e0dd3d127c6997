import type { MenuAction } from '@/components/ui/ActionMenu';
import { choosePhotos } from '@/lib/files/choose';
import type { LocalFile } from '@/lib/files/local-file';

export function photoSources(onPhotos: (photos: LocalFile[]) => void, most?: number): MenuAction[] {
  return [
    {
      label: 'Choose photos',
      icon: 'images-outline',
      onPress: () => void choosePhotos('photos', most).then(onPhotos),
    },
    {
      label: 'Take a photo',
      icon: 'camera-outline',
      onPress: () => void choosePhotos('camera').then(onPhotos),
    },
  ];
}
