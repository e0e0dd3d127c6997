import { signIn } from '@pontiva/queries/auth';
import { transport } from '@pontiva/queries/transport';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, Platform, View } from 'react-native';
import { queryCache } from '@/lib/cache/client';
import { enterThrough, moveToServer } from '@/lib/login/actions';
import { useLoginState } from '@/lib/login/state';
import { demoLogins, demoPassword } from '../../../../dev/demo/logins';
import { serverUrl } from './network';

export const routeFiles = getMockContext('./app');
// Loaded now, so that a cold cache counts against no test's time limit.
for (const file of routeFiles.keys()) routeFiles(file);

const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneSize, screen: phoneSize });
View.prototype.measureInWindow = (report) => report(16, 200, 358, 44);
configure({ asyncUtilTimeout: 30_000 });

export const read = async (path) => (await transport.get(path)).data;

export async function become(role) {
  const email = demoLogins[role];
  const { identity, serverUrl: known } = useLoginState.getState();
  if (known === serverUrl && identity?.account.email === email) return;
  await moveToServer(serverUrl);
  if (email) await enterThrough((choice) => signIn({ ...choice, email, password: demoPassword }));
}

/** Starts the app as a link would. `renderRouter` fakes the timers, which a real server can't follow. */
export const launchAt = (address) => render(<ExpoRoot context={routeFiles} location={address} />);

/** Closes the app. What it held in memory goes with the member, and what it stored stays. */
export async function relaunchAt(address) {
  const { identity } = useLoginState.getState();
  screen.unmount();
  await useLoginState.setState({ identity: null });
  await useLoginState.setState({ identity });
  launchAt(address);
}

export const sees = (text) => screen.findAllByText(text);

export async function tap(name) {
  const [byLabel, byText] = [screen.queryAllByLabelText, screen.getAllByText];
  const target = await waitFor(() => byLabel(name).at(-1) ?? byText(name).at(-1));
  fireEvent.press(target, { nativeEvent: {} });
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDay(day) {
  const picked = [{}, new Date(day)];
  if (Platform.OS === 'android')
    return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(...picked));
  await sees('Done');
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', ...picked);
  await tap('Done');
}

export const pressAndroidBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** Waits for every read, then gives the views a size, which the charts wait for. */
export async function settle() {
  await waitFor(() => expect(queryCache.isFetching()).toBe(0));
  const nativeEvent = { layout: { x: 0, y: 0, width: 358, height: 600 } };
  const measured = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  await act(async () => measured.forEach(({ props }) => props.onLayout({ nativeEvent })));
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}
