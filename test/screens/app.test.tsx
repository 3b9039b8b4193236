import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AccessibilityInfo, AppState, Modal, Platform } from 'react-native';
import { buildBoardCall, buildBoardUnit, buildCallUnit } from '../support/boardEntities';
import { createFakeServer, type FakeServer } from '../support/fakeServer';
import {
  addServer,
  launchAndSignIn,
  launchApp,
  pressControl,
  settleApp,
  typeInField,
} from './renderApp';

let server: FakeServer;

beforeEach(() => {
  server = createFakeServer();
  server.board.putCall(
    buildBoardCall('c1', { units: [buildCallUnit('U12', { delivery: 'acknowledged' })] }),
  );
  server.board.putUnit(buildBoardUnit('U12', { status: 'dispatched', currentCallId: 'c1' }));
});

describe('signed out', () => {
  test('Servers and its form lead to Sign in', async () => {
    await launchApp(server);
    await addServer();

    expect(screen.getByText('Harbor Point Police')).toBeOnTheScreen();
    expect(screen.getByLabelText('User ID')).toBeOnTheScreen();
  });

  test('the shipped entry refuses plain http without contacting the server', async () => {
    await launchApp(server);
    await addServer('http://mobile.agency.example');

    expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
    expect(server.state.requests).toEqual([]);
  });

  test('content is hidden in the task switcher', async () => {
    await launchApp(server);

    expect(
      Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
    ).toHaveBeenCalled();
  });
});

test('a remounted root keeps the one running session', async () => {
  const AppRoot = await launchAndSignIn(server);

  screen.unmount();
  render(<AppRoot />);
  await screen.findByText('My calls');
  await settleApp();

  expect(server.emitter.getAttemptCount()).toBe(1);
});

describe('screens', () => {
  beforeEach(() => launchAndSignIn(server));

  test('Calls', () => {
    expect(screen.getByText('My calls')).toBeOnTheScreen();
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('Call detail', async () => {
    await pressControl(/Burglary alarm/);

    expect(screen.getByText('Safety brief')).toBeOnTheScreen();
  });

  test('Comments', async () => {
    await pressControl(/Burglary alarm/);
    typeInField('Add a comment', 'Rear door is open');
    await pressControl('Send');

    expect(screen.getByText(/Rear door is open.*Sent/)).toBeOnTheScreen();
  });

  test('Clear call', async () => {
    await pressControl('Clear');
    await pressControl(/Report taken/, 'radio');
    await pressControl('Clear call');

    expect(screen.getByText('No active calls in your selected zones.')).toBeOnTheScreen();
  });

  test('Filters', async () => {
    await pressControl('Filters');
    await pressControl('Zone A', 'checkbox');

    expect(server.state.prefs.zoneIds).toEqual(['A']);
  });

  test('My recent calls', async () => {
    await pressControl('My recent calls');

    expect(screen.getByText('No recent calls')).toBeOnTheScreen();
  });

  test('My unit', async () => {
    await pressControl(/My unit U12/);

    expect(screen.getByRole('button', { name: 'Go out of service' })).toBeDisabled();
  });

  test('Units', async () => {
    await pressControl('Units', 'tab');

    expect(screen.getByTestId('unit-card-U12')).toHaveTextContent(/Burglary alarm/);
  });

  test('Settings and Sign out', async () => {
    await pressControl('Settings', 'tab');
    await pressControl('Sign out');

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });
});

describe('native behavior', () => {
  beforeEach(() => launchAndSignIn(server));

  test('an assignment vibrates, sounds and is announced', async () => {
    act(
      () =>
        void server.board.putCall(
          buildBoardCall('c2', { nature: 'Robbery', units: [buildCallUnit('U12')] }),
        ),
    );
    await settleApp();

    expect(notificationAsync).toHaveBeenCalled();
    expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'New assignment. Robbery, 12 N Main St',
    );
  });

  test('NetInfo’s probe of an outside address is switched off', () => {
    expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun?.()).toBe(false);
  });

  test('going to the background closes the socket and marks the screen as not live', () => {
    const stateListeners = jest.mocked(AppState.addEventListener).mock.calls;

    act(() => stateListeners.forEach(([, listener]) => listener('background')));

    expect(server.emitter.getSocketCount()).toBe(0);
    expect(screen.getByText(/Connecting – last updated/)).toBeOnTheScreen();
  });

  test('an open sheet is covered in the task switcher', async () => {
    const initialState = AppState.currentState;
    AppState.currentState = 'inactive';
    await pressControl('Clear');

    expect(screen.getByTestId('task-switcher-cover')).toBeOnTheScreen();
    AppState.currentState = initialState;
  });

  test('the back button closes a sheet', async () => {
    await pressControl('Clear');

    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    expect(screen.queryByText('Disposition')).toBeNull();
  });

  test('the keep-awake switch keeps the screen on', async () => {
    await pressControl('Settings', 'tab');

    act(() =>
      screen.getByLabelText('Keep screen awake').props.onChange({ nativeEvent: { value: true } }),
    );

    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });

  test('a screen that throws offers a way back and keeps the draft', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await pressControl(/Burglary alarm/);
    typeInField('Add a comment', 'half a sent');
    server.board.state.detail = { timeline: [{ kind: 'created', at: 'not a time', unitId: null }] };
    server.board.updateCall('c1', { detailVersion: 2 });
    await screen.findByText('This screen stopped working');

    server.board.state.detail = {};
    await pressControl('Go back');
    await pressControl(/Burglary alarm/);

    expect(screen.getByDisplayValue('half a sent')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
