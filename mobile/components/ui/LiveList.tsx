import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useRuntime } from '@/api/context';
import { findFirstMovedIndex, type LiveRow } from '@/models/rowMovement';
import { SPACING } from '@/styles/theme';
import { layoutStyles } from './layoutStyles';
import { PullToRefresh } from './PullToRefresh';
import { useBottomClearance } from './ScrollingContent';
import { TAP_GUARD_MS, TapBlocker } from './TapGuard';
import { useHeldValue } from './useHeldValue';

/**
 * The list keeps its first visible row in position. With a constant first row, a list that is
 * scrolled to the top shows a new first call instead of inserting it out of sight.
 */
const TOP_ROW: LiveRow = { key: 'top', layoutSignature: '' };

const RENDERED_SCREEN_COUNT = 5;

/** One entry for each recent update: the index from which that update moved rows. */
type MovementStore = StoreApi<{ movedIndexes: number[] }>;

function MovementGuard(props: {
  store: MovementStore;
  index: number;
  children: ReactNode;
}): ReactNode {
  const hasMoved = useStore(
    props.store,
    ({ movedIndexes }) => props.index >= Math.min(...movedIndexes),
  );
  return <TapBlocker isBlocking={hasMoved}>{props.children}</TapBlocker>;
}

interface LiveListProps<Row extends LiveRow> {
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
  footer?: ReactElement | null;
}

/** A list that holds still under a finger, and ignores a tap on a row that has only just moved. */
export function LiveList<Row extends LiveRow>({
  rows: liveRows,
  renderRow,
  footer,
}: LiveListProps<Row>): ReactNode {
  const { liveConnection } = useRuntime();
  const paddingBottom = useBottomClearance();
  const [rows, touchHandlers] = useHeldValue<LiveRow[]>([TOP_ROW, ...liveRows]);
  const [movementStore] = useState<MovementStore>(() =>
    createStore(() => ({ movedIndexes: [] as number[] })),
  );
  const previousRowsRef = useRef(rows);
  const firstVisibleKeyRef = useRef<string | undefined>(TOP_ROW.key);

  useLayoutEffect(() => {
    const movedIndex = findFirstMovedIndex(
      previousRowsRef.current,
      rows,
      firstVisibleKeyRef.current,
    );
    previousRowsRef.current = rows;
    if (movedIndex === Infinity) return;
    movementStore.setState(({ movedIndexes }) => ({ movedIndexes: [...movedIndexes, movedIndex] }));
    setTimeout(() => {
      movementStore.setState(({ movedIndexes }) => ({ movedIndexes: movedIndexes.slice(1) }));
    }, TAP_GUARD_MS);
  }, [rows, movementStore]);

  // FlatList requires this callback to keep its identity.
  const trackFirstVisibleRow = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    firstVisibleKeyRef.current = viewableItems[0]?.key;
  }, []);

  return (
    <View style={layoutStyles.fill} {...touchHandlers}>
      <FlatList
        testID="live-list"
        data={rows}
        keyExtractor={(row) => row.key}
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
        windowSize={RENDERED_SCREEN_COUNT}
        renderItem={({ item, index }) =>
          item === TOP_ROW ? (
            <View style={styles.topRow} />
          ) : (
            <MovementGuard store={movementStore} index={index}>
              {renderRow(item as Row)}
            </MovementGuard>
          )
        }
        onViewableItemsChanged={trackFirstVisibleRow}
        ListFooterComponent={footer}
        refreshControl={<PullToRefresh refresh={liveConnection.refreshBoard} />}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ topRow: { height: SPACING.md } });
