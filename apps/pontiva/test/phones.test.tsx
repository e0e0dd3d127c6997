// One file, because loading the app's modules takes longer than any test here.
import { daysAfter } from '@pontiva/domain/calendar';
import { transport } from '@pontiva/queries/transport';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getLastNotificationResponse } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { BackHandler, Platform } from 'react-native';
import { queryCache } from '@/lib/cache/client';
import { probeServer } from '@/lib/connection';
import { heldRefreshToken, holdRefreshToken } from '@/lib/login/device';
import { useLoginState } from '@/lib/login/state';
import '@/lib/requests';
import { demoLogins, demoPassword } from '../../../dev/demo/logins';
import { addressOf, lateOrder, routesByRole } from '../../../e2e/support/routes';
import {
  become,
  launchAt,
  pickDay,
  pressAndroidBack,
  routeFiles,
  sees,
  settle,
  tap,
  type,
} from './phone/gestures';
import { network, serverUrl } from './phone/network';

const read = async (path) => (await transport.get(path)).data;
const complaints = [];

beforeAll(async () => {
  // Answers and socket events arrive when the server sends them, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  await useLoginState.persist.rehydrate();
});
beforeEach(() => void Object.assign(network, { up: true, sent: [] }));
afterEach(() => expect(complaints.splice(0)).toEqual([]));
afterAll(() => queryCache.clear());

test('every file in app/ is among the routes below', () => {
  const listed = Object.values(routesByRole).flatMap((routes) =>
    routes.map(([file]) => `./${file}.tsx`),
  );
  const screens = routeFiles.keys().filter((file) => !file.endsWith('/_layout.tsx'));
  expect(new Set(listed)).toEqual(new Set(screens));
});

describe.each(Object.entries(routesByRole))('%s', (role, routes) => {
  for (const [file, text, address] of routes)
    test(`${file} shows ${text}`, async () => {
      await become(role);
      launchAt(await addressOf(read, file, address));
      await sees(text);
      await settle();
      expect(screen.queryByText(/ran into a problem|could not be loaded|^Not allowed/)).toBeNull();
    });
});

test('a phone is told its server, signs in, and keeps the token only in the secure store', async () => {
  await become('Stranger');
  useLoginState.setState({ serverUrl: null });
  launchAt('/clients');
  await type('Server address', 'lab.example');
  await tap('Connect');
  await sees(/No Pontiva server answers there/);
  await type('Server address', serverUrl);
  await tap('Connect');
  await type('E-mail', demoLogins.Admin);
  await type('Password', demoPassword);
  await tap('Sign in');
  await sees('Cedar Implant Centre');

  const token = await heldRefreshToken();
  expect(token).toEqual(expect.any(String));
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test('an invite link changes the server only when asked to, and the old token stays behind', async () => {
  await become('Admin');
  const [{ code }] = (await read('/invites')).items;
  await holdRefreshToken('old-token');
  useLoginState.setState({ serverUrl: 'https://lab.example', identity: null, signOutOwed: true });
  launchAt(`/join?code=${code}&server=${encodeURIComponent(serverUrl)}`);
  await sees(/leads away from https:\/\/lab\.example/);
  expect(useLoginState.getState().serverUrl).toBe('https://lab.example');

  await tap('Connect');
  await sees('Join Harbour Dental Lab');
  const receivers = network.sent.filter(({ data }) => data?.includes('old-token'));
  expect(new Set(receivers.map(({ address }) => new URL(address).host))).toEqual(
    new Set(['lab.example']),
  );
});

test('an order is taken with the pickers, moved, and given a photo while offline', async () => {
  await become('Admin');
  const [patientRef, dueDate] = [
    `PT-${Platform.OS}`,
    daysAfter((await read('/dashboard')).today, 90),
  ];
  launchAt('/orders/new');
  await sees('Create order');
  await settle();
  await tap(/^Client: Choose$/);
  await tap(/^Cedar Implant Centre/);
  await type('Patient reference', patientRef);
  await tap(/^Service: Choose$/);
  await tap(/^Bridge/);
  await tap(/^Tooth 14,/);
  await tap(/^Due date:/);
  await pickDay(dueDate);
  await tap('Create order');
  await tap('Move to Model');
  await sees('Move to Design');

  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await tap('Add photos');
  await tap('Take a photo');
  await sees(/may not use your camera/);

  const picked = new File(Paths.cache, 'picked.png');
  picked.write(new Uint8Array(readFileSync('assets/mark.png')));
  const photo = { uri: picked.uri, fileName: 'Cor do João.png', mimeType: 'image/png' };
  launchImageLibraryAsync.mockResolvedValue({ assets: [photo] });
  network.up = false;
  await probeServer();
  await tap('Add photos');
  await tap('Choose photos');
  await screen.findAllByLabelText(/Cor do João/);
  await tap('Send comment');
  await sees('Queued');
  // The system may empty the picker's folder at any time.
  picked.delete();

  network.up = true;
  const [{ id }] = (await read(`/orders?q=${patientRef}`)).items;
  await waitFor(async () =>
    expect((await read(`/orders/${id}/comments`)).items).toMatchObject([
      { photos: [{ name: photo.fileName }] },
    ]),
  );
  expect(await read(`/orders/${id}`)).toMatchObject({
    clientName: 'Cedar Implant Centre',
    stageName: 'Model',
    dueDate,
    lines: [{ serviceName: 'Bridge', teeth: [14] }],
  });
});

test('a report goes to the share sheet as a CSV file', async () => {
  await become('Admin');
  launchAt('/reports');
  await tap('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.csv$/)));
  expect(new File(shareAsync.mock.lastCall[0]).textSync()).toContain('Zirconia crown');
});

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

test("the camera opens a ticket's order", async () => {
  await become('Technician');
  const address = await lateOrder()(read);
  launchAt('/read-ticket');
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'));
  fireEvent(camera, 'barcodeScanned', { data: serverUrl + address });
  await sees(/next firing/);
});

test('a push that starts the app opens its order, whose scans are handed to the 3D view', async () => {
  await become('Dentist');
  const data = { orderId: (await lateOrder()(read)).split('/').at(-1) };
  getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  launchAt('/');
  await tap('View in 3D');
  await waitFor(() => expect(screen.getAllByText('Preparing…')).toHaveLength(2));
});
