import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAgency } from '@/api/agency';
import { useCallDetail, useOpenCall } from '@/api/calls';
import { useRuntime } from '@/api/context';
import { isRefusal } from '@/models/apiError';
import { BoardPlaceholder } from '../Calls/BoardPlaceholder';
import { layoutStyles } from '../ui/layoutStyles';
import { LiveHeader } from '../ui/LiveHeader';
import { CallDetailBody } from './CallDetailBody';
import { useCallDetailStyles } from './styles';

interface CallDetailViewProps {
  callId: string;
  /** Omitted beside a list, where there is nothing to go back to. */
  onBack?: () => void;
  onCleared: () => void;
}

export function CallDetailView({ callId, onBack, onCleared }: CallDetailViewProps): ReactNode {
  const styles = useCallDetailStyles();
  const { getZoneName } = useAgency();
  const { acknowledgeCall } = useRuntime().assignmentAlerts;
  const { data, error } = useCallDetail(callId);
  // A refusal means that the agency has removed the call, so what was cached is not shown.
  const detail = isRefusal(error) ? undefined : data;
  // The board's copy makes the address and the buttons available at once, and offline.
  const call = useOpenCall(callId) ?? detail?.call;

  // Opening a call shows that its assignment was seen.
  useEffect(() => acknowledgeCall(callId), [acknowledgeCall, callId]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID="call-detail"
      style={[layoutStyles.fill, call && styles.bottomAnchored]}
    >
      <LiveHeader
        title={call?.nature ?? 'Call'}
        subtitle={call ? `${call.number} · ${getZoneName(call.zoneId)}` : ''}
        onBack={onBack}
        hasSmallTitle
        hasOverlap={call !== undefined}
      />
      {call ? (
        <CallDetailBody call={call} detail={detail} error={error} onCleared={onCleared} />
      ) : (
        <BoardPlaceholder errorTitle="This call could not be loaded" error={error} />
      )}
    </KeyboardAvoidingView>
  );
}
