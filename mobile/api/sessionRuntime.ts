import { sessionEndReasonSchema, type SessionEndReason } from '@watchlamp/contract/sessions';
import { createStore } from 'zustand/vanilla';
import type { Session } from '@/models/session';
import { createAccountStorage } from '@/stores/accountStorage';
import { createConnectionStore } from '@/stores/connection';
import { loadPrefsStore, type PrefsStore } from '@/stores/prefs';
import { loadReadMarksStore, type ReadMarksStore } from '@/stores/readMarks';
import { startServerClock } from '@/stores/serverClock';
import type { SessionState } from '@/stores/session';
import { startAssignmentAlerts, type AssignmentAlerts } from './assignmentAlerts';
import { createApiClient } from './client';
import { startCommentOutbox, type CommentOutbox } from './commentOutbox';
import { createBoardQueries, type BoardQueries } from './live/boardQueries';
import { startLiveConnection, type LiveConnection } from './live/liveConnection';
import { restoreSavedBoard, startSavingBoard } from './live/savedBoard';
import { startPrefsSync } from './prefsSync';
import { createQueryClient } from './queryClient';
import type { AppScope, SessionScope } from './scopes';
import { startSessionTimer, type SessionTimer } from './sessionTimer';
import { startUploadOutbox, type UploadOutbox } from './uploadOutbox';

/** Everything that runs for a signed-in user. It needs no React, and screens only observe it. */
export interface SessionRuntime extends SessionScope {
  boardQueries: BoardQueries;
  prefsStore: PrefsStore;
  readMarksStore: ReadMarksStore;
  comments: CommentOutbox;
  uploads: UploadOutbox;
  assignmentAlerts: AssignmentAlerts;
  sessionTimer: SessionTimer;
  liveConnection: LiveConnection;
  /** Stops all activity and leaves the disk as it is. */
  stop(): Promise<void>;
}

function createSessionScope(
  appScope: AppScope,
  session: Session,
  endSession: (reason: SessionEndReason) => void,
): SessionScope {
  const { serverUrl, token, user } = session;
  return {
    ...appScope,
    endSession,
    sessionStore: createStore<SessionState>(() => ({
      ...session,
      approachingLimit: null,
      isWarningDismissed: false,
    })),
    accountStorage: createAccountStorage(appScope.deviceStorage, { serverUrl, userId: user.id }),
    api: createApiClient({
      transport: appScope.transport,
      serverUrl,
      token,
      onUnauthorized: ({ code }) =>
        endSession(sessionEndReasonSchema.catch('session_ended').parse(code)),
    }),
    queryClient: createQueryClient(),
    connectionStore: createConnectionStore(),
    serverClock: startServerClock(appScope.services.getNowMs),
  };
}

export async function startSessionRuntime(
  appScope: AppScope,
  session: Session,
  endSession: (reason: SessionEndReason) => void,
): Promise<SessionRuntime> {
  const scope = createSessionScope(appScope, session, endSession);
  const boardQueries = createBoardQueries(scope);
  const [prefsStore, readMarksStore, comments, uploads] = await Promise.all([
    loadPrefsStore(scope.accountStorage),
    loadReadMarksStore(scope.accountStorage),
    startCommentOutbox(scope),
    startUploadOutbox(scope),
    restoreSavedBoard(scope),
  ]);
  const boardSaver = startSavingBoard(scope);
  const prefsSync = startPrefsSync(scope, prefsStore);
  const assignmentAlerts = startAssignmentAlerts(scope, boardQueries);
  const sessionTimer = startSessionTimer(scope);
  // Last, so that everything above is subscribed when the connection first becomes live.
  const liveConnection = startLiveConnection(scope, boardQueries);

  return {
    ...scope,
    boardQueries,
    prefsStore,
    readMarksStore,
    comments,
    uploads,
    assignmentAlerts,
    sessionTimer,
    liveConnection,
    async stop() {
      const lastSave = boardSaver.stop();
      prefsSync.stop();
      assignmentAlerts.stop();
      sessionTimer.stop();
      comments.lane.stop();
      uploads.lane.stop();
      liveConnection.stop();
      scope.serverClock.stop();
      await lastSave;
      scope.queryClient.clear();
    },
  };
}
