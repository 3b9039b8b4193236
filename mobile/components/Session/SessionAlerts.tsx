import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '@/api/context';
import { SPACING } from '@/styles/theme';
import { TAP_GUARD_MS } from '../ui/TapGuard';
import { AssignmentAlert } from './AssignmentAlert';
import { ExpiryWarning } from './ExpiryWarning';
import { useSessionStyles } from './styles';

/** Floats over the top of the screen, so that what is under a finger or being typed stays in position. */
export function SessionAlerts(): ReactNode {
  const styles = useSessionStyles();
  const insets = useSafeAreaInsets();
  const { assignmentAlerts, sessionStore } = useRuntime();
  const [call, ...laterCalls] = useStore(assignmentAlerts.store, (state) => state.calls);
  const limit = useStore(sessionStore, (state) =>
    state.isWarningDismissed ? null : state.approachingLimit,
  );
  const hasAlert = call !== undefined || limit !== null;
  const [coveredHeight, setCoveredHeight] = useState(0);

  useEffect(() => {
    if (hasAlert || coveredHeight === 0) return;
    const timer = setTimeout(() => setCoveredHeight(0), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [hasAlert, coveredHeight]);

  // A tap that was aimed at the alert must not press what the alert covered.
  if (!hasAlert)
    return <View key="blocker" style={[styles.alertBlocker, { height: coveredHeight }]} />;

  return (
    <View
      onLayout={({ nativeEvent }) => setCoveredHeight(nativeEvent.layout.height)}
      style={[styles.alertArea, { paddingTop: insets.top + SPACING.sm }]}
    >
      {call && <AssignmentAlert key={call.id} call={call} laterCount={laterCalls.length} />}
      {limit && <ExpiryWarning limit={limit} />}
    </View>
  );
}
