import { Linking } from 'react-native';

export const cameraHint = 'Allow Pontiva to use the camera in Settings.';

export const openCameraSettings: (() => void) | undefined = () => void Linking.openSettings();

/** Phones read codes by themselves. */
export const prepareDecoder = (): Promise<void> => Promise.resolve();
