import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { flashToast } from '../feedback';
import type { LocalFile } from './local-file';

/** Empty if the person cancels. */
export async function chooseDocuments(
  options: { multiple?: boolean; type?: string[] } = {},
): Promise<LocalFile[]> {
  const picked = await getDocumentAsync({ ...options, base64: false }).catch(() =>
    flashToast({ text: 'That file could not be opened, so nothing was attached.', failed: true }),
  );
  return (picked?.assets ?? []).map(({ name, mimeType, size, uri, file }) => ({
    name,
    mime: mimeType || 'application/octet-stream',
    sizeBytes: size ?? 0,
    uri,
    blob: file,
  }));
}

function hintAtSettings(what: 'camera' | 'photos'): void {
  flashToast({
    text: `Pontiva may not use your ${what}, so nothing was attached. You can allow it in Settings.`,
    failed: true,
    action: { label: 'Settings', onPress: () => void Linking.openSettings() },
  });
}

/** Empty if the person cancels or withholds permission. */
export async function choosePhotos(from: 'camera' | 'photos', most = 0): Promise<LocalFile[]> {
  // In a browser the image picker refuses a HEIC file that the system gives no type.
  if (from === 'photos' && Platform.OS === 'web')
    return chooseDocuments({ multiple: most !== 1, type: ['image/*', '.heic', '.heif'] });
  if (from === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    hintAtSettings(from);
    return [];
  }
  // The system's photo picker needs no permission, and fails only where photos are locked away.
  const picking =
    from === 'camera'
      ? launchCameraAsync()
      : launchImageLibraryAsync({ allowsMultipleSelection: most !== 1, selectionLimit: most });
  const picked = await picking.catch(() => hintAtSettings(from));
  return (picked?.assets ?? []).map(({ fileName, mimeType, fileSize, uri, file }) => ({
    name: fileName ?? 'photo.jpg',
    mime: mimeType ?? 'image/jpeg',
    sizeBytes: fileSize ?? 0,
    uri,
    blob: file,
  }));
}
