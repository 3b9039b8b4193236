import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ServerIcon from 'lucide-react-native/icons/server';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useCurrentServer, useSavedServers } from '@/api/servers';
import type { SavedServer } from '@/models/server';
import { useTheme } from '@/styles/appearance';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layoutStyles';
import { ListCard } from '../ui/ListCard';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollingContent } from '../ui/ScrollingContent';
import { Tag } from '../ui/Tag';
import { DeleteServerSheet } from './DeleteServerSheet';
import { ServerProblemNotice } from './ServerProblemNotice';
import { useServerSelection } from './useServerSelection';

function openServerForm(id?: string): void {
  router.navigate({ pathname: '/server-form', params: id ? { id } : {} });
}

export function ServersScreen(): ReactNode {
  const { colors } = useTheme();
  const servers = useSavedServers();
  const currentServer = useCurrentServer();
  const { selectServer, candidateId, isChecking, problem } = useServerSelection();
  const [serverToDelete, setServerToDelete] = useState<SavedServer | null>(null);

  function renderServer(server: SavedServer): ReactNode {
    const isCandidate = server.id === candidateId;
    const footer = (
      <View style={layoutStyles.stack}>
        {isCandidate && problem && (
          <ServerProblemNotice problem={problem} onRetry={() => selectServer(server)} />
        )}
        <View style={layoutStyles.row}>
          <Button
            isDense
            label="Edit"
            accessibilityLabel={`Edit ${server.name}`}
            icon={Pencil}
            variant="neutral"
            onPress={() => openServerForm(server.id)}
          />
          <Button
            isDense
            label="Delete"
            accessibilityLabel={`Delete ${server.name}`}
            icon={Trash}
            variant="neutral"
            onPress={() => setServerToDelete(server)}
          />
        </View>
      </View>
    );
    return (
      <ListCard
        key={server.id}
        title={server.name}
        trailing={
          isCandidate &&
          isChecking && <ActivityIndicator aria-label="Checking" color={colors.accent} />
        }
        isSelected={server.isCurrent}
        onPress={() => selectServer(server)}
        footer={footer}
      >
        <AppText variant="secondary">{server.baseUrl}</AppText>
        <View style={layoutStyles.wrappingRow}>
          {server.isCurrent && <Tag tone="green" icon={Check} label="Current" />}
          <Tag label={`Release ${server.lastReleaseChecked}`} />
        </View>
      </ListCard>
    );
  }

  return (
    <>
      <ScreenHeader
        title="Servers"
        onBack={currentServer && (() => router.dismissTo('/sign-in'))}
      />
      <ScrollingContent>
        {servers.length === 0 && (
          <EmptyState
            icon={ServerIcon}
            title="Welcome to Watchlamp"
            hint="Add your agency’s server to get started. Your administrator can give you its address."
          />
        )}
        {servers.map(renderServer)}
        <Button
          label="Add server"
          icon={Plus}
          variant={servers.length === 0 ? 'primary' : 'secondary'}
          onPress={() => openServerForm()}
        />
      </ScrollingContent>
      {serverToDelete && (
        <DeleteServerSheet server={serverToDelete} onClose={() => setServerToDelete(null)} />
      )}
    </>
  );
}
