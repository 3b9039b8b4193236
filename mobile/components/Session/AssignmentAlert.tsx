import type { Call } from '@watchlamp/contract/calls';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useConnectionProblem } from '@/api/connection';
import { useRuntime } from '@/api/context';
import { useUser } from '@/api/session';
import { findAssignment, formatAddress } from '@/models/call';
import { useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, SIZE } from '@/styles/theme';
import { UrgencyTags } from '../Calls/CallTags';
import { useStatusActions } from '../Calls/useStatusActions';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { openCall } from '../ui/navigation';
import { useIsModalOpen } from '../ui/Overlays';
import { Tag } from '../ui/Tag';
import { TapGuard } from '../ui/TapGuard';
import { Touchable } from '../ui/Touchable';
import { useSessionStyles } from './styles';

export function AssignmentAlert({
  call,
  laterCount,
}: {
  call: Call;
  laterCount: number;
}): ReactNode {
  const styles = useSessionStyles();
  const accentColor = useTheme().tones.violet.foreground;
  const { acknowledgeCall } = useRuntime().assignmentAlerts;
  const { unitId } = useUser();
  const { sendStatus, pendingStatus } = useStatusActions(call.id);
  // The alert covers the header, so it repeats the header's banner.
  const connectionProblem = useConnectionProblem();
  const isModalOpen = useIsModalOpen();
  const canGoEnRoute = findAssignment(call, unitId)?.status === 'dispatched';
  const announcement = `New assignment. ${call.nature}, ${formatAddress(call)}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  function openAssignedCall(): void {
    acknowledgeCall(call.id);
    openCall(call.id);
  }

  return (
    <TapGuard
      signature={`${canGoEnRoute} ${call.badges.length} ${connectionProblem}`}
      style={styles.alertCard}
    >
      <ScrollView
        role="alert"
        testID="assignment-alert"
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
      >
        {/* A call opened from here would be hidden behind an open sheet. */}
        <Touchable
          disabled={isModalOpen}
          onPress={openAssignedCall}
          style={layoutStyles.tightStack}
        >
          <View style={layoutStyles.wrappingRow}>
            <BellRing size={SIZE.smallIcon} color={accentColor} />
            <AppText variant="label" color={accentColor} maxScale={MAX_TEXT_SCALE.bar}>
              {laterCount > 0 ? `New assignment, 1 of ${laterCount + 1}` : 'New assignment'}
            </AppText>
          </View>
          <AppText variant="title" maxScale={MAX_TEXT_SCALE.control}>
            {call.nature}
          </AppText>
          <AppText>{formatAddress(call)}</AppText>
          <View style={layoutStyles.wrappingRow}>
            <UrgencyTags call={call} />
            {connectionProblem !== null && (
              <Tag tone="amber" icon={WifiOff} label={connectionProblem} />
            )}
          </View>
        </Touchable>
      </ScrollView>
      <View testID="assignment-actions" style={layoutStyles.row}>
        <Button
          isDense
          label="Acknowledge"
          icon={Check}
          variant={canGoEnRoute ? 'secondary' : 'primary'}
          onPress={() => acknowledgeCall(call.id)}
        />
        {canGoEnRoute && (
          <Button
            isDense
            label="En route"
            icon={Navigation}
            isBusy={pendingStatus !== null}
            onPress={() => sendStatus('enroute')}
          />
        )}
      </View>
    </TapGuard>
  );
}
