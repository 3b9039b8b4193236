import type { Call } from '@watchlamp/contract/calls';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { usePrefs } from '@/api/prefs';
import { useUser } from '@/api/session';
import type { CallListRow } from '@/models/callRows';
import { isZoneInFilters } from '@/models/filters';
import { formatCount } from '@/models/plural';
import { CallPane, useCallSelection } from '../CallDetail/CallPane';
import { FiltersButton, useFilterSummary } from '../Filters/FiltersButton';
import { IconButton } from '../ui/IconButton';
import { LiveHeader } from '../ui/LiveHeader';
import { LiveList } from '../ui/LiveList';
import { SplitView } from '../ui/SplitView';
import { MyUnitButton } from '../Units/MyUnitButton';
import { BoardPlaceholder } from './BoardPlaceholder';
import { CallCard } from './CallCard';
import { CallsFooter } from './CallsFooter';
import { ClearSheet } from './ClearSheet';
import { CountTiles } from './CountTiles';
import { SectionHeader } from './SectionHeader';
import { useCallsScreen } from './useCallsScreen';

export function CallsScreen(): ReactNode {
  const { rows, error, callCount, pendingCount, isPendingOnly, togglePendingOnly } =
    useCallsScreen();
  const { selectedCallId, selectCall, clearSelection } = useCallSelection();
  const { unitId } = useUser();
  const [prefs] = usePrefs();
  const filterSummary = useFilterSummary();
  const [callToClear, setCallToClear] = useState<Call | null>(null);
  const closeClearSheet = (): void => setCallToClear(null);
  const countText = formatCount(callCount, 'active call');
  const scopeText = prefs.onlyMyCalls ? 'Only mine' : filterSummary;

  function renderRow(row: CallListRow): ReactNode {
    if (row.type === 'header') return <SectionHeader name={row.name} callCount={row.callCount} />;
    return (
      <CallCard
        call={row.call}
        isMine={row.type === 'myCall'}
        isOutsideZones={!isZoneInFilters(row.call.zoneId, prefs)}
        isSelected={row.call.id === selectedCallId}
        onOpen={selectCall}
        onClear={setCallToClear}
      />
    );
  }

  const actions = (
    <>
      {unitId !== null && <MyUnitButton unitId={unitId} />}
      {unitId !== null && (
        <IconButton
          icon={History}
          label="My recent calls"
          variant="header"
          onPress={() => router.navigate('/recent-calls')}
        />
      )}
      <FiltersButton />
    </>
  );

  return (
    <SplitView detail={<CallPane callId={selectedCallId} onCleared={clearSelection} />}>
      <LiveHeader
        title="Calls"
        subtitle={`${countText} · ${isPendingOnly ? 'Pending only' : scopeText}`}
        actions={actions}
        hasOverlap
      />
      <CountTiles
        pendingCount={pendingCount}
        isPendingOnly={isPendingOnly}
        onTogglePendingOnly={togglePendingOnly}
      />
      {rows ? (
        <LiveList
          key={String(isPendingOnly)}
          rows={rows}
          renderRow={renderRow}
          footer={
            <CallsFooter
              isEmpty={callCount === 0}
              isPendingOnly={isPendingOnly}
              onShowAll={togglePendingOnly}
            />
          }
        />
      ) : (
        <BoardPlaceholder errorTitle="Calls could not be loaded" error={error} />
      )}
      {callToClear && (
        <ClearSheet call={callToClear} onClose={closeClearSheet} onCleared={closeClearSheet} />
      )}
    </SplitView>
  );
}
