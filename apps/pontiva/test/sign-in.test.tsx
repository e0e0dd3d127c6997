import { transport } from '@pontiva/queries/transport';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { heldRefreshToken, holdRefreshToken } from '@/lib/login/device';
import { useLoginState } from '@/lib/login/state';

jest.mock('expo-secure-store', () => {
  const stored = new Map();
  return {
    getItemAsync: async (name) => stored.get(name) ?? null,
    setItemAsync: async (name, value) => void stored.set(name, value),
    deleteItemAsync: async (name) => void stored.delete(name),
  };
});

const answers = {
  '/health': { status: 'ok' },
  '/server': { sendsMail: true, takesNewLabs: true },
  '/auth/invite-offer': { labName: 'Quay Lab', role: 'technician', clinicName: null, email: null },
};
const sees = (text) => screen.findByText(text, {}, { timeout: 20_000 });
let sent;

beforeEach(async () => {
  sent = [];
  transport.defaults.adapter = async (config) => {
    sent.push(config);
    if (!answers[config.url]) throw new Error('Unreachable');
    return { status: 200, data: answers[config.url], headers: {}, config };
  };
  await useLoginState.persist.rehydrate();
  useLoginState.setState({ serverUrl: null, identity: null, signOutOwed: false });
});

test("a phone is told its server's address, and then asks a stranger to sign in", async () => {
  renderRouter('./app', { initialUrl: '/clients' });
  await sees('Connect to your lab');
  fireEvent.changeText(screen.getByLabelText('Server address'), 'lab.example');
  fireEvent.press(screen.getByText('Connect'));
  expect(await sees('Sign in to Pontiva')).toBeOnTheScreen();
  expect(useLoginState.getState().serverUrl).toBe('https://lab.example');
});

test('a link changes the server only when asked to, and the old token stays behind', async () => {
  await holdRefreshToken('old-token');
  useLoginState.setState({ serverUrl: 'https://lab.example', signOutOwed: true });
  renderRouter('./app', { initialUrl: '/join?code=ABCD2345&server=other.example' });
  await sees(/leads away from https:\/\/lab\.example/);
  expect(useLoginState.getState().serverUrl).toBe('https://lab.example');

  fireEvent.press(screen.getByText('Connect'));
  expect(await sees('Join Quay Lab')).toBeOnTheScreen();
  const receivers = sent
    .filter(({ data }) => data?.includes('old-token'))
    .map(({ baseURL }) => baseURL);
  expect(new Set(receivers)).toEqual(new Set(['https://lab.example/api']));
  expect(await heldRefreshToken()).toBeUndefined();
});
