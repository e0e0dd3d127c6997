import AsyncStorage from '@react-native-async-storage/async-storage';
import { heldRefreshToken, holdRefreshToken } from '@/lib/login/device';
import { useLoginState } from '@/lib/login/state';
import { demoLogins, demoPassword } from '../../../../dev/demo/logins';
import { become, launchAt, read, sees, tap, type } from '../phone/gestures';
import { network, serverUrl } from '../phone/network';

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

test.each(['{"state":{"ident', '{"state":{"identity":{}},"version":0}'])(
  'the damaged login %s leads to sign-in',
  async (stored) => {
    await become('Stranger');
    await AsyncStorage.setItem('pontiva.login', stored);
    await useLoginState.persist.rehydrate();
    launchAt('/');
    await sees('Sign in to Pontiva');
  },
);
