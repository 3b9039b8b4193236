import { formatRecordLabel } from '@watchlamp/contract/records';
import type { SearchResult } from '@watchlamp/contract/search';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import type { ReactNode } from 'react';
import { RecordSummary } from '../Records/RecordSummary';
import { ListCard } from '../ui/ListCard';
import { Tag } from '../ui/Tag';

interface ResultCardProps {
  result: SearchResult;
  isSelected: boolean;
  onPress: () => void;
}

export function ResultCard({ result, isSelected, onPress }: ResultCardProps): ReactNode {
  return (
    <ListCard
      testID="search-result"
      title={formatRecordLabel(result)}
      isSelected={isSelected}
      onPress={onPress}
    >
      <RecordSummary record={result} badges={result.badges}>
        {/* The heading scrolls out of sight, so each similar card says what it is. */}
        {result.match === 'similar' && <Tag label="Near match" icon={EqualApproximately} />}
      </RecordSummary>
    </ListCard>
  );
}
