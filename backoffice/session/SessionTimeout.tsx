import { Button, getDefaultZIndex, Modal, Stack, Text } from '@mantine/core';
import { useInterval, useThrottledCallback, useWindowEvent } from '@mantine/hooks';
import {
  SESSION_END_MESSAGES,
  SESSION_IDLE_TIMEOUT_MS,
  SESSION_LIFETIME_MS,
} from '@watchlamp/contract/sessions';
import { useEffect, useState, type ReactNode } from 'react';
import { useReportActivity } from '../api/account';
import { useSession } from './session';

const WARNING_PERIOD_MS = 2 * 60_000;
const REPORT_INTERVAL_MS = 30_000;
const TICK_INTERVAL_MS = 1000;

/** Returns when the user last acted, and reports that to the server. Loading the page counts. */
function useLastActivityTime(): number {
  const [activeAtMs, setActiveAtMs] = useState(Date.now);
  const recordActivity = (): void => setActiveAtMs(Date.now());
  useWindowEvent('click', recordActivity, true);
  useWindowEvent('keydown', recordActivity, true);
  useWindowEvent('wheel', recordActivity, true);

  const { mutate } = useReportActivity();
  const reportActivity = useThrottledCallback(
    (timeMs: number) => mutate(Date.now() - timeMs),
    REPORT_INTERVAL_MS,
  );
  useEffect(() => reportActivity(activeAtMs), [activeAtMs, reportActivity]);
  return activeAtMs;
}

/** Enforces both limits in the browser too, so an unattended page is cleared even when offline. */
export function SessionTimeout(): ReactNode {
  const { signedInAtMs, endSession } = useSession();
  const [nowMs, setNowMs] = useState(Date.now);
  const [isExpiryAcknowledged, setIsExpiryAcknowledged] = useState(false);
  useInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS, { autoInvoke: true });

  const msUntilIdle = useLastActivityTime() + SESSION_IDLE_TIMEOUT_MS - nowMs;
  const msUntilExpiry = signedInAtMs + SESSION_LIFETIME_MS - nowMs;
  useEffect(() => {
    if (msUntilExpiry <= 0) endSession(SESSION_END_MESSAGES.session_expired);
    else if (msUntilIdle <= 0) endSession(SESSION_END_MESSAGES.session_idle);
  }, [endSession, msUntilExpiry, msUntilIdle]);

  const isExpiring = msUntilExpiry <= WARNING_PERIOD_MS;
  const isWarningShown = isExpiring ? !isExpiryAcknowledged : msUntilIdle <= WARNING_PERIOD_MS;
  // The click or key press that closes the idle warning is itself the activity that clears it.
  const closeWarning = (): void => setIsExpiryAcknowledged(isExpiring);
  return (
    <Modal
      opened={isWarningShown}
      onClose={closeWarning}
      title="Your session ends soon"
      zIndex={getDefaultZIndex('max')}
    >
      <Stack>
        <Text size="sm">
          {isExpiring
            ? 'It reaches its 12-hour limit in under two minutes. Save your changes now.'
            : 'You will be signed out in under two minutes because you have been inactive.'}
        </Text>
        <Button onClick={closeWarning} data-autofocus>
          {isExpiring ? 'OK' : 'Stay signed in'}
        </Button>
      </Stack>
    </Modal>
  );
}
