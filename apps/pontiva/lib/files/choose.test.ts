import { limits } from '@pontiva/contract/limits';
import { Linking } from 'react-native';
import { expect, test, vi } from 'vitest';
import { useFeedback } from '../feedback';
import { choosePhotos } from './choose';
import { withinLimits } from './local-file';

vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  AccessibilityInfo: { announceForAccessibility: vi.fn() },
  Linking: { openSettings: vi.fn() },
}));
vi.mock('expo-document-picker', () => ({}));
vi.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: () => Promise.reject(new Error('Missing photo library permission')),
}));

const lastToast = () => useFeedback.getState().toasts.at(-1);

test.each(['camera', 'photos'])(
  'without %s permission, a hint leads to the settings',
  async (source) => {
    Linking.openSettings.mockClear();
    expect(await choosePhotos(source)).toEqual([]);
    expect(lastToast().text).toContain(`may not use your ${source}`);
    lastToast().action.onPress();
    expect(Linking.openSettings).toHaveBeenCalledOnce();
  },
);

test('a file over its limit is left out before any upload, with the limit named', () => {
  const scan = { name: 'upper.stl', mime: 'model/stl', sizeBytes: limits.fileBytes };
  const photo = { name: 'IMG_1.HEIC', mime: '', sizeBytes: limits.photoBytes + 1 };
  expect(withinLimits([scan, photo])).toEqual([scan]);
  expect(lastToast().text).toBe('IMG_1.HEIC is too large. A photo can be at most 50 MB.');
});
