import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCurrentServer } from '@/api/servers';
import { SignInFlow } from './SignInFlow';

export function SignInScreen(): ReactNode {
  const server = useCurrentServer();
  const isFocused = useIsFocused();
  if (!server) return null;

  // The key empties every form, so that a password never reaches a server it was not typed for.
  return <SignInFlow key={`${server.baseUrl} ${isFocused}`} server={server} />;
}
