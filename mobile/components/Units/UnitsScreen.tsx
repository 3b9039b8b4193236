import { router, useLocalSearchParams } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { useTickMs } from '@/api/connection';
import { useUser } from '@/api/session';
import { useFilteredUnits, useUnits } from '@/api/units';
import { formatCount } from '@/models/plural';
import { isTimerExpired } from '@/models/timer';
import { matchesUnitListFilter, sortExpiredFirst } from '@/models/unit';
import { CallPane, useCallSelection } from '../CallDetail/CallPane';
import { BoardPlaceholder } from '../Calls/BoardPlaceholder';
import { FiltersButton, useFilterSummary } from '../Filters/FiltersButton';
import { EmptyState } from '../ui/EmptyState';
import { LiveHeader } from '../ui/LiveHeader';
import { LiveList } from '../ui/LiveList';
import { SplitView } from '../ui/SplitView';
import { MyUnitButton } from './MyUnitButton';
import { StatusChips, UNIT_LIST_FILTERS } from './StatusChips';
import { UnitCard } from './UnitCard';

export function UnitsScreen(): ReactNode {
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = UNIT_LIST_FILTERS.find((entry) => entry.filter === params.filter)?.filter ?? 'all';
  const { error } = useUnits();
  const units = useFilteredUnits();
  const { unitId } = useUser();
  const filterSummary = useFilterSummary();
  const nowMs = useTickMs();
  const { selectedCallId, selectCall, clearSelection } = useCallSelection();

  const shownUnits = (units ?? []).filter((unit) => matchesUnitListFilter(unit, filter, nowMs));
  const rows = sortExpiredFirst(shownUnits, nowMs).map((unit) => ({
    // A new key keeps a unit that moves to the top from dragging the scroll position along.
    key: `${isTimerExpired(unit, nowMs)}:${unit.id}`,
    layoutSignature: `${unit.status} ${unit.currentCallId}`,
    unit,
  }));

  const actions = (
    <>
      {unitId !== null && <MyUnitButton unitId={unitId} />}
      <FiltersButton />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={CarFront}
      title={filter === 'expired' ? 'No expired timers' : 'No units to show'}
      hint={
        filter === 'all'
          ? 'Check your filters, or wait for dispatch to report its units.'
          : 'Choose All to see every unit.'
      }
    />
  );

  return (
    <SplitView detail={<CallPane callId={selectedCallId} onCleared={clearSelection} />}>
      <LiveHeader
        title="Units"
        subtitle={`${formatCount(rows.length, 'unit')} · ${filterSummary}`}
        actions={actions}
        hasOverlap
      />
      <StatusChips
        units={units ?? []}
        selectedFilter={filter}
        onSelect={(selected) => router.setParams({ filter: selected })}
      />
      {units ? (
        <LiveList
          key={filter}
          rows={rows}
          renderRow={({ unit }) => (
            <UnitCard
              unit={unit}
              isSelected={selectedCallId !== null && unit.currentCallId === selectedCallId}
              onOpenCall={selectCall}
            />
          )}
          footer={rows.length === 0 ? emptyState : null}
        />
      ) : (
        <BoardPlaceholder errorTitle="Units could not be loaded" error={error} />
      )}
    </SplitView>
  );
}
