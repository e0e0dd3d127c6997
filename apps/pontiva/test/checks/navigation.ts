import { screen, waitFor } from '@testing-library/react-native';
import { getLastNotificationResponse } from 'expo-notifications';
import { BackHandler, Platform } from 'react-native';
import { lateOrder } from '../../../../e2e/support/routes';
import { become, launchAt, pressAndroidBack, read, sees, tap } from '../phone/gestures';

test('Back leads from a linked record to its list, and on Android closes the app only from home', async () => {
  await become('Technician');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  launchAt(await lateOrder()(read));
  await sees(/next firing/);
  if (Platform.OS === 'ios') await tap('Back');
  else pressAndroidBack();
  await screen.findByRole('heading', { name: 'Orders' });
  if (Platform.OS === 'ios') return;

  pressAndroidBack();
  await screen.findByRole('heading', { name: 'My work' });
  expect(exitApp).not.toHaveBeenCalled();
  pressAndroidBack();
  expect(exitApp).toHaveBeenCalled();
});

test('a push that starts the app opens its order, whose scans are handed to the 3D view', async () => {
  await become('Dentist');
  const data = { orderId: (await lateOrder()(read)).split('/').at(-1) };
  const request =
    Platform.OS === 'ios' ? { content: {}, trigger: { payload: data } } : { content: { data } };
  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request },
  });
  launchAt('/');
  await tap('View in 3D');
  await waitFor(() => expect(screen.getAllByText('Preparing…')).toHaveLength(2));
});
