import { act, screen } from '@testing-library/react-native';
import { buildBoardCall, buildCallUnit } from '../support/boardEntities';
import { createFakeServer } from '../support/fakeServer';
import { launchAndSignIn, pressControl } from './renderApp';

const EXPIRED_TAG = 'U7 · Timer expired';

/** Past the one-minute timer and the tick that follows it. */
function advancePastTimer() {
  return act(() => jest.advanceTimersByTimeAsync(76_000));
}

beforeEach(async () => {
  const server = createFakeServer();
  server.board.putCall(buildBoardCall('c1', { units: [buildCallUnit('U7', { timerMinutes: 1 })] }));
  await launchAndSignIn(server);
  await pressControl('Units', 'tab');
});

test('a screen behind another one renders no tick', async () => {
  await advancePastTimer();

  expect(screen.getByTestId('call-card-c1', { includeHiddenElements: true })).not.toHaveTextContent(
    EXPIRED_TAG,
    { exact: false },
  );
});

test('only the screen in front is labeled Live', () => {
  expect(screen.getAllByText('Live', { includeHiddenElements: true })).toHaveLength(1);
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a screen that comes to the front shows a timer that expired meanwhile', async () => {
  await advancePastTimer();

  await pressControl('Calls', 'tab');

  expect(screen.getByText(EXPIRED_TAG)).toBeOnTheScreen();
});

test('a screen that has come to the front renders ticks again', async () => {
  await pressControl('Calls', 'tab');

  await advancePastTimer();

  expect(screen.getByText(EXPIRED_TAG)).toBeOnTheScreen();
});
