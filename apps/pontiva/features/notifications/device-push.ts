import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

/** Asks permission, and gives null without it. A token starts with its platform, as in "ios:". */
export async function askForPushToken(): Promise<string | null> {
  // Android asks only on behalf of an app that has a channel.
  if (Platform.OS === 'android')
    await setNotificationChannelAsync('default', {
      name: 'Orders',
      importance: AndroidImportance.HIGH,
    });
  if (!(await requestPermissionsAsync()).granted) return null;
  const token = await getDevicePushTokenAsync();
  return `${token.type}:${String(token.data)}`;
}

/** Follows taps on pushes, the one that started the app included. Returns the way to stop. */
export function onPushTapped(open: (orderId: string | null) => void): () => void {
  function follow(response: NotificationResponse | null): void {
    if (!response) return;
    clearLastNotificationResponse();
    const { content, trigger } = response.notification.request;
    // On iOS `data` holds only what Expo's own push service would send. The rest is in the payload.
    const { orderId } = {
      ...(trigger && 'payload' in trigger && trigger.payload),
      ...content.data,
    };
    open(typeof orderId === 'string' ? orderId : null);
  }
  follow(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}

/** A phone's system shows pushes by itself. */
export function alertFromBackground(_id: string, _text: string, _open: () => void): void {}
