import Constants from 'expo-constants';
import LogOut from 'lucide-react-native/icons/log-out';
import ServerIcon from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { useAgency } from '@/api/agency';
import { useUnsentCount } from '@/api/outbox';
import { useCurrentServer } from '@/api/servers';
import { formatCount } from '@/models/plural';
import { AccountSecurity } from '../Account/AccountSecurity';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DetailCard } from '../ui/DetailCard';
import { LabeledValue } from '../ui/LabeledValue';
import { layoutStyles } from '../ui/layoutStyles';
import { LiveHeader } from '../ui/LiveHeader';
import { ScrollingContent } from '../ui/ScrollingContent';
import { SplitView } from '../ui/SplitView';
import { useIsSplit } from '../ui/useSplitLayout';
import { PreferenceCards } from './PreferenceCards';
import { SignOutSheet } from './SignOutSheet';
import { UnsentItemsCard } from './UnsentItemsCard';
import { UserCard } from './UserCard';

export function SettingsScreen(): ReactNode {
  const { name: agencyName } = useAgency();
  const server = useCurrentServer();
  const unsentCount = useUnsentCount();
  const isSplit = useIsSplit();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const outboxPane = (
    <>
      <LiveHeader title="Outbox" subtitle={formatCount(unsentCount, 'unsent item')} />
      <ScrollingContent>
        <UnsentItemsCard />
      </ScrollingContent>
    </>
  );

  return (
    <SplitView detail={outboxPane}>
      <LiveHeader title="Settings" subtitle={agencyName} hasOverlap />
      <UserCard />
      <ScrollingContent>
        {!isSplit && <UnsentItemsCard />}
        <PreferenceCards />
        <AccountSecurity />
        {server && (
          <DetailCard title="Server" icon={ServerIcon}>
            <LabeledValue label="Name" value={server.name} />
            <LabeledValue label="Address" value={server.baseUrl} />
            <AppText variant="secondary">Sign out to change the server.</AppText>
          </DetailCard>
        )}
        <Button
          label="Sign out"
          icon={LogOut}
          variant="secondary"
          onPress={() => setIsSigningOut(true)}
        />
        <AppText
          variant="caption"
          style={layoutStyles.centeredText}
        >{`Watchlamp ${Constants.expoConfig?.version ?? ''}`}</AppText>
      </ScrollingContent>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </SplitView>
  );
}
