import type { UseQueryResult } from '@tanstack/react-query';
import type { RecordReference } from '@watchlamp/contract/records';
import { MAX_SEARCH_RESULT_COUNT, type SearchReply } from '@watchlamp/contract/search';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '@/styles/theme';
import { RefreshFailedNotice } from '../Records/RefreshFailedNotice';
import { AppText } from '../ui/AppText';
import { EmptyState, ErrorState } from '../ui/EmptyState';
import { LoadingCards } from '../ui/LoadingCards';
import { Notice } from '../ui/Notice';
import { PullToRefresh } from '../ui/PullToRefresh';
import { ScrollingContent, useBottomClearance } from '../ui/ScrollingContent';
import { ResultCard } from './ResultCard';

const NO_MATCH_TITLE = 'No matching records.';

interface SearchResultsProps {
  search: UseQueryResult<SearchReply>;
  selectedId: string | undefined;
  onOpenRecord: (reference: RecordReference) => void;
}

export function SearchResults({ search, selectedId, onOpenRecord }: SearchResultsProps): ReactNode {
  const paddingBottom = useBottomClearance();
  const { data, error, refetch } = search;
  const retrySearch = (): void => void refetch();
  if (!data && !error) return <LoadingCards />;
  // An empty reply from before a failure must not read as "No matching records."
  if (!data || (error && data.results.every(({ match }) => match === 'similar'))) {
    return (
      <ScrollingContent>
        <ErrorState title="Search failed" error={error} onRetry={retrySearch} />
      </ScrollingContent>
    );
  }

  const firstSimilarIndex = data.results.findIndex(({ match }) => match === 'similar');
  return (
    <FlatList
      data={data.results}
      keyExtractor={(result) => result.id}
      ListHeaderComponent={
        <View style={styles.header}>
          {error && (
            <View style={styles.row}>
              <RefreshFailedNotice error={error} onRetry={retrySearch} />
            </View>
          )}
          {firstSimilarIndex === 0 && (
            <View style={styles.row}>
              <Notice tone="neutral" icon={SearchX} title={NO_MATCH_TITLE} />
            </View>
          )}
          {data.more && (
            <View style={styles.row}>
              <Notice
                tone="green"
                icon={ListFilter}
                title="Refine your search"
                message={`Only the best ${MAX_SEARCH_RESULT_COUNT} are shown.`}
              />
            </View>
          )}
        </View>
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
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={NO_MATCH_TITLE}
          hint="Only your agency’s records were searched. Try fewer fields, or only the first letters."
        />
      }
      refreshControl={<PullToRefresh refresh={refetch} />}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  similarHeading: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
