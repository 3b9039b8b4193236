import type { CallDetail } from '@watchlamp/contract/callDetail';
import type { Call } from '@watchlamp/contract/calls';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LatestCommentsCard } from '../Comments/LatestCommentsCard';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { openRecord } from '../ui/navigation';
import { TapGuard } from '../ui/TapGuard';
import { useHeldValue } from '../ui/useHeldValue';
import { AssignedUnitsCard } from './AssignedUnitsCard';
import { CallerCard } from './CallerCard';
import { EarlierCallsCard } from './EarlierCallsCard';
import { SafetyBriefCard } from './SafetyBriefCard';
import { StateReturnsCard } from './StateReturnsCard';
import { TimelineCard } from './TimelineCard';

interface CallOverviewProps {
  call: Call;
  detail: CallDetail | undefined;
  onShowComments: () => void;
}

/** The cards are in the order in which an officer needs them on the way to the door. */
export function CallOverview({ onShowComments, ...liveData }: CallOverviewProps): ReactNode {
  const [{ call, detail }, touchHandlers] = useHeldValue(liveData);
  if (!detail) return <AssignedUnitsCard call={call} />;

  const { safetyBrief, comments, callerLocation, stateReturns, timeline } = detail;
  const { incidentId } = call;
  const layoutSignature = JSON.stringify([
    call.units,
    call.badges,
    safetyBrief,
    comments.length,
    callerLocation,
    stateReturns?.length,
  ]);
  return (
    <View {...touchHandlers}>
      <TapGuard signature={layoutSignature} style={layoutStyles.stack}>
        {call.state !== 'cleared' && <SafetyBriefCard brief={safetyBrief} />}
        <LatestCommentsCard call={call} comments={comments} onShowAll={onShowComments} />
        {call.state !== 'cleared' && <AssignedUnitsCard call={call} />}
        {callerLocation && <CallerCard caller={callerLocation} />}
        {stateReturns && stateReturns.length > 0 && (
          <StateReturnsCard stateReturns={stateReturns} />
        )}
        {safetyBrief.earlierCalls.length > 0 && (
          <EarlierCallsCard calls={safetyBrief.earlierCalls} />
        )}
        {incidentId !== null && (
          <Button
            label="Open incident"
            icon={FileText}
            variant="secondary"
            onPress={() => openRecord('incident', incidentId)}
          />
        )}
        <TimelineCard timeline={timeline} />
      </TapGuard>
    </View>
  );
}
