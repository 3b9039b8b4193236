import { emptyReplySchema } from '@watchlamp/contract/primitives';
import { EXPIRY_WARNING_MS, getNextLimit } from '@/models/session';
import { ignoreStorageFailure } from '@/stores/encryptedStorage';
import type { SessionScope } from './scopes';

const CHECK_INTERVAL_MS = 1000;
const REPORT_INTERVAL_MS = 15_000;
const TOUCH_RESOLUTION_MS = 1000;

export interface SessionTimer {
  recordTouch(): void;
  stop(): void;
}

/** Enforces the 12-hour and idle limits on the device, and reports touches to the server. */
export function startSessionTimer(scope: SessionScope): SessionTimer {
  const { services, sessionStore } = scope;
  let reportedTouchAtMs = 0;
  let lastReportAtMs = 0;

  /** Ends the session if a limit has passed, and returns whether it is still valid. */
  function enforceLimits(): boolean {
    const session = sessionStore.getState();
    const { limit, atMs } = getNextLimit(session);
    const remainingMs = atMs - services.getNowMs();
    if (remainingMs <= 0) {
      scope.endSession(limit);
      return false;
    }
    const approachingLimit = remainingMs <= EXPIRY_WARNING_MS ? limit : null;
    if (approachingLimit !== session.approachingLimit) {
      sessionStore.setState({ approachingLimit, isWarningDismissed: false });
      if (approachingLimit) services.haptics.signalWarning();
    }
    return true;
  }

  async function reportTouch(): Promise<void> {
    const { lastTouchAtMs } = sessionStore.getState();
    const nowMs = services.getNowMs();
    if (lastTouchAtMs === reportedTouchAtMs) return;
    if (Math.abs(nowMs - lastReportAtMs) < REPORT_INTERVAL_MS) return;
    lastReportAtMs = nowMs;
    try {
      const data = { idleMs: Math.max(0, nowMs - lastTouchAtMs) };
      await scope.api.sendRequest(emptyReplySchema, {
        method: 'POST',
        url: '/auth/activity',
        data,
      });
      reportedTouchAtMs = lastTouchAtMs;
    } catch {
      // The touch stays unreported, so the next interval reports it again.
    }
  }

  const interval = setInterval(() => {
    if (enforceLimits()) void reportTouch();
  }, CHECK_INTERVAL_MS);
  const unsubscribeFromForeground = services.lifecycle.subscribeToForeground(enforceLimits);
  const unsubscribeFromSession = sessionStore.subscribe((session) => {
    ignoreStorageFailure(scope.sessionStorage.writeSession(session));
  });

  return {
    recordTouch() {
      const nowMs = services.getNowMs();
      if (Math.abs(nowMs - sessionStore.getState().lastTouchAtMs) < TOUCH_RESOLUTION_MS) return;
      // A touch that comes after the limit must not revive the session.
      if (!enforceLimits()) return;
      sessionStore.setState({ lastTouchAtMs: nowMs });
      void reportTouch();
    },
    stop() {
      clearInterval(interval);
      unsubscribeFromForeground();
      unsubscribeFromSession();
    },
  };
}
