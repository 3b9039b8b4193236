import type { UseQueryResult } from '@tanstack/react-query';
import type { RecordReference } from '@watchlamp/contract/records';
import { MAX_SEARCH_RESULT_COUNT, type SearchReply } from '@watchlamp/contract/search';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '@/styles/theme';
import { RefreshFailedNotice } from '../Records/RefreshFailedNotice';
import { AppText } from '../ui/AppText';
import { OverlapCard } from '../ui/DetailCard';
import { EmptyState, ErrorState } from '../ui/EmptyState';
import { LoadingCards } from '../ui/LoadingCards';
import { Notice } from '../ui/Notice';
import { PullToRefresh } from '../ui/PullToRefresh';
import { useBottomClearance } from '../ui/ScrollingContent';
import { ResultCard } from './ResultCard';

const NO_MATCH_TITLE = 'No matching records.';

interface SearchResultsProps {
  search: UseQueryResult<SearchReply>;
  selectedId: string | undefined;
  onOpenRecord: (reference: RecordReference) => void;
  /** The content of the card that overlaps the header. It scrolls away with the results. */
  children: ReactNode;
}

function SearchStatus({ search }: Pick<SearchResultsProps, 'search'>): ReactNode {
  const { data, error, refetch } = search;
  const retrySearch = (): void => void refetch();
  const hasMatch = data?.results.some(({ match }) => match !== 'similar');
  // A reply from before the failure must not go on reading "No matching records."
  if (error && !hasMatch)
    return <ErrorState title="Search failed" error={error} onRetry={retrySearch} />;
  if (!data) return <LoadingCards />;
  if (data.results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={NO_MATCH_TITLE}
        hint="Only your agency’s records were searched. Try fewer fields, or only the first letters."
      />
    );
  }
  if (hasMatch && !error && !data.more) return null;
  return (
    <View style={styles.row}>
      {error && <RefreshFailedNotice error={error} onRetry={retrySearch} />}
      {!hasMatch && <Notice tone="neutral" icon={SearchX} title={NO_MATCH_TITLE} />}
      {data.more && (
        <Notice
          tone="green"
          icon={ListFilter}
          title="Refine your search"
          message={`Only the best ${MAX_SEARCH_RESULT_COUNT} are shown.`}
        />
      )}
    </View>
  );
}

export function SearchResults({
  search,
  selectedId,
  onOpenRecord,
  children,
}: SearchResultsProps): ReactNode {
  const paddingBottom = useBottomClearance();
  const results = search.data?.results ?? [];
  const firstSimilarIndex = results.findIndex(({ match }) => match === 'similar');
  return (
    <View style={styles.container}>
      <FlatList
        data={results}
        keyExtractor={(result) => result.id}
        ListHeaderComponent={
          <>
            <OverlapCard>{children}</OverlapCard>
            <SearchStatus search={search} />
          </>
        }
        renderItem={({ item: result, index }) => (
          <View style={styles.row}>
            {index === firstSimilarIndex && (
              <View style={styles.similarHeading}>
                <AppText role="heading" variant="heading">
                  Similar
                </AppText>
                <AppText variant="secondary">Confirm these before you act.</AppText>
              </View>
            )}
            <ResultCard
              result={result}
              isSelected={result.id === selectedId}
              onPress={() => onOpenRecord(result)}
            />
          </View>
        )}
        refreshControl={<PullToRefresh refresh={search.refetch} />}
        contentContainerStyle={{ paddingTop: SIZE.headerOverlap, paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: -SIZE.headerOverlap },
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
  similarHeading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
