import { SESSION_END_MESSAGES } from '@watchlamp/contract/sessions';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '@/api/context';
import { useWaitingEntries } from '@/api/outbox';
import { formatCount } from '@/models/plural';
import type { SavedServer } from '@/models/server';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useSignInStyles } from './styles';

/** The chosen server, why the last session ended, and what is waiting to be sent. */
export function ServerSummary({ server }: { server: SavedServer }): ReactNode {
  const styles = useSignInStyles();
  const endReason = useStore(useApplication().sessions.store, (state) => state.endReason);
  const waitingEntries = useWaitingEntries(server.baseUrl);

  return (
    <>
      <View style={styles.server}>
        <View accessible style={styles.serverText}>
          <AppText variant="strong">{server.name}</AppText>
          <AppText variant="caption">{server.baseUrl}</AppText>
        </View>
        <Button
          label="Change"
          accessibilityLabel="Change server"
          variant="link"
          onPress={() => router.navigate('/servers')}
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
    </>
  );
}
