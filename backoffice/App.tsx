import { ModalsProvider } from '@mantine/modals';
import { notifications } from '@mantine/notifications';
import { useCallback, useState, type ReactNode } from 'react';
import { RouterProvider, type DataRouter } from 'react-router';
import { ApiProvider } from './api/ApiProvider';
import { SignInPage } from './pages/SignIn/SignInPage';
import { SessionContext, useStoredSession } from './session/session';
import { SessionTimeout } from './session/SessionTimeout';

export function App({ router }: { router: DataRouter }): ReactNode {
  const { session, saveSession, removeSession } = useStoredSession();
  const [endMessage, setEndMessage] = useState<string>();
  const endSession = useCallback(
    (message?: string) => {
      notifications.clean();
      removeSession();
      setEndMessage(message);
    },
    [removeSession],
  );

  if (!session) {
    return (
      <ApiProvider>
        <SignInPage endMessage={endMessage} onSignedIn={saveSession} />
      </ApiProvider>
    );
  }
  return (
    <ApiProvider key={session.token} token={session.token} onUnauthorized={endSession}>
      <SessionContext value={{ ...session, endSession }}>
        <ModalsProvider>
          <RouterProvider router={router} />
          <SessionTimeout />
        </ModalsProvider>
      </SessionContext>
    </ApiProvider>
  );
}
