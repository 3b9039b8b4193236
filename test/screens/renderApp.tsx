import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { deleteItemAsync } from 'expo-secure-store';
import { createAppRoot } from '@/components/Root/AppRoot';
import { createExpoServices } from '@/device/services';
import { createFakeServer, FAKE_SERVER_URL, type FakeServer } from '../support/fakeServer';

const ROUTES_DIRECTORY = resolve('mobile/app');

/** What Metro's `require.context` gives. On Android, the router restores its state for a reused one. */
function createRoutes() {
  return Object.assign((key: string) => jest.requireActual(resolve(ROUTES_DIRECTORY, key)), {
    id: ROUTES_DIRECTORY,
    resolve: (key: string) => key,
    keys: () =>
      readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter((path) => path.endsWith('.tsx'))
        .map((path) => `./${path}`),
  });
}

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  await deleteItemAsync('sessionToken');
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Long enough for requests to finish and for new controls to accept taps. */
export async function settleApp() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(600));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export function typeInField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Launches a fresh install with the shipped entry's services. */
export async function launchApp(server = createFakeServer()) {
  const AppRoot = createAppRoot({
    services: createExpoServices(),
    transport: server.transport,
    routes: createRoutes(),
  });
  render(<AppRoot />);
  await screen.findByText('Welcome to Watchlamp');
  return AppRoot;
}

export async function addServer(address = FAKE_SERVER_URL) {
  await pressControl('Add server');
  typeInField('Server address', address);
  await pressControl('Check and save');
}

export async function launchAndSignIn(server: FakeServer) {
  const AppRoot = await launchApp(server);
  await addServer();
  typeInField('User ID', 'diaz');
  typeInField('Password', 'password');
  await pressControl('Sign in');
  return AppRoot;
}
