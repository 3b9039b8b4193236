import type { SearchQuery } from '@watchlamp/contract/search';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { RECORD_TYPE_LABELS } from '@/models/record';
import { describeSearch } from '@/models/search';
import { RecordRow } from '../Records/RecordRow';
import { DetailCard } from '../ui/DetailCard';

interface RecentSearchesProps {
  searches: SearchQuery[];
  onSelect: (query: SearchQuery) => void;
}

export function RecentSearches({ searches, onSelect }: RecentSearchesProps): ReactNode {
  if (searches.length === 0) return null;
  return (
    <DetailCard title="Recent searches" icon={Clock}>
      {searches.map((query) => (
        <RecordRow
          key={JSON.stringify(query)}
          type={query.type}
          caption={RECORD_TYPE_LABELS[query.type]}
          title={describeSearch(query)}
          onPress={() => onSelect(query)}
        />
      ))}
    </DetailCard>
  );
}
