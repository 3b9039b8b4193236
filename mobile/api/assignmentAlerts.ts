import { QueryObserver } from '@tanstack/react-query';
import {
  callSchema,
  type Call,
  type CallsSnapshot,
  type CallUnit,
} from '@watchlamp/contract/calls';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { compareCallsByUrgency, findAssignment } from '@/models/call';
import { isLive } from '@/stores/connection';
import { CALLS_KEY, getCallPath, type BoardQueries } from './live/boardQueries';
import type { SessionScope } from './scopes';

const REMINDER_INTERVAL_MS = 30_000;

export interface AssignmentAlerts {
  /** The calls whose assignment the user has not acknowledged, most urgent first. */
  store: StoreApi<{ calls: Call[] }>;
  /** Works offline too: dispatch is told on the next connection. */
  acknowledgeCall: (callId: string) => void;
  stop(): void;
}

interface TrackedAssignment {
  call: Call;
  assignment: CallUnit;
  isAcknowledgedHere: boolean;
  /** The report that is in flight or has succeeded. */
  sentReport: 'delivered' | 'acknowledge' | null;
}

/**
 * Alerts derive from the cached board, not from events, so an assignment that arrives in a
 * snapshot alerts like any other, and one that arrives both ways alerts once.
 */
export function startAssignmentAlerts(
  scope: SessionScope,
  queries: BoardQueries,
): AssignmentAlerts {
  const { services, sessionStore, connectionStore, queryClient } = scope;
  const store = createStore<{ calls: Call[] }>(() => ({ calls: [] }));
  let trackedByKey = new Map<string, TrackedAssignment>();
  let reminderTimer: ReturnType<typeof setInterval> | undefined;

  function listAlerting(): TrackedAssignment[] {
    return [...trackedByKey.values()].filter((tracked) => !tracked.isAcknowledgedHere);
  }

  function playAlert(): void {
    services.haptics.signalAssignment();
    // Audio is unavailable during a phone call. The banner and the haptic still alert.
    services.alarm.playAssignmentTone().catch(() => undefined);
  }

  /** A unit that is already moving gets no reminders, which could give away its approach. */
  function playReminder(): void {
    const isAwaitingResponse = listAlerting().some(
      ({ assignment }) => assignment.status === 'dispatched',
    );
    if (isAwaitingResponse && isLive(connectionStore.getState())) playAlert();
  }

  function reportDelivery(tracked: TrackedAssignment): void {
    const report = tracked.isAcknowledgedHere ? 'acknowledge' : 'delivered';
    const isAlreadyKnown = report === 'delivered' && tracked.assignment.delivery === 'delivered';
    if (isAlreadyKnown || tracked.sentReport === report || !isLive(connectionStore.getState()))
      return;
    tracked.sentReport = report;
    const url = `${getCallPath(tracked.call.id)}/${report}`;
    scope.api.sendRequest(callSchema, { method: 'POST', url }).catch(() => {
      // The next heartbeat updates `connectionStore`, which retries.
      tracked.sentReport = null;
    });
  }

  /** Returns whether the board holds an assignment that was not tracked before. */
  function trackAssignments(): boolean {
    const { unitId } = sessionStore.getState().user;
    const previousByKey = trackedByKey;
    trackedByKey = new Map();
    for (const call of queryClient.getQueryData<CallsSnapshot>(CALLS_KEY)?.calls ?? []) {
      const assignment = findAssignment(call, unitId);
      if (!assignment || assignment.delivery === 'acknowledged') continue;
      const key = JSON.stringify([call.id, unitId]);
      const previous = previousByKey.get(key);
      // A delayed message can move `assignedAt` earlier. Only a later one is a new dispatch.
      if (previous && assignment.assignedAt <= previous.assignment.assignedAt) {
        trackedByKey.set(key, Object.assign(previous, { call, assignment }));
      } else {
        trackedByKey.set(key, { call, assignment, isAcknowledgedHere: false, sentReport: null });
      }
    }
    return [...trackedByKey].some(([key, tracked]) => tracked !== previousByKey.get(key));
  }

  function updateAlerts(): void {
    if (trackAssignments()) {
      playAlert();
      clearInterval(reminderTimer);
      reminderTimer = setInterval(playReminder, REMINDER_INTERVAL_MS);
    }
    const calls = listAlerting()
      .map(({ call }) => call)
      .sort(compareCallsByUrgency);
    if (!shallow(calls, store.getState().calls)) store.setState({ calls });
    trackedByKey.forEach(reportDelivery);
  }

  const unsubscribers = [
    new QueryObserver(queryClient, { ...queries.calls, enabled: false }).subscribe(updateAlerts),
    sessionStore.subscribe(updateAlerts),
    connectionStore.subscribe(updateAlerts),
  ];

  return {
    store,
    acknowledgeCall(callId) {
      for (const tracked of trackedByKey.values()) {
        if (tracked.call.id === callId) tracked.isAcknowledgedHere = true;
      }
      updateAlerts();
    },
    stop() {
      clearInterval(reminderTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
