import { useIsFocused } from '@react-navigation/native';
import { SESSION_END_MESSAGES } from '@watchlamp/contract/sessions';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '@/api/context';
import { useWaitingEntries } from '@/api/outbox';
import { useCurrentServer } from '@/api/servers';
import { formatCount } from '@/models/plural';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { CredentialsForm } from './CredentialsForm';
import { SignInFrame } from './SignInFrame';
import { useSignInStyles } from './styles';

export function SignInScreen(): ReactNode {
  const styles = useSignInStyles();
  const server = useCurrentServer();
  const endReason = useStore(useApplication().sessions.store, (state) => state.endReason);
  const waitingEntries = useWaitingEntries(server?.baseUrl);
  const isFocused = useIsFocused();
  if (!server) return null;

  return (
    <SignInFrame>
      <View style={styles.server}>
        <View accessible style={styles.serverText}>
          <AppText variant="strong">{server.name}</AppText>
          <AppText variant="caption">{server.baseUrl}</AppText>
        </View>
        <Button
          label="Change"
          accessibilityLabel="Change server"
          variant="link"
          onPress={() => router.push('/servers')}
        />
      </View>
      {endReason && (
        <Notice tone="neutral" icon={Clock} message={SESSION_END_MESSAGES[endReason]} />
      )}
      {waitingEntries[0] && (
        <Notice
          tone="amber"
          icon={CloudUpload}
          title={`${formatCount(waitingEntries.length, 'unsent item')} waiting`}
          message={`Sign in as ${waitingEntries[0].userId} to send. Signing in as a different user discards unsent items.`}
        />
      )}
      {/* The key empties the form, so that a password never reaches a server it was not typed for. */}
      <CredentialsForm key={`${server.baseUrl} ${isFocused}`} serverUrl={server.baseUrl} />
    </SignInFrame>
  );
}
