import type { RecordReference } from '@watchlamp/contract/records';
import type { SearchQuery } from '@watchlamp/contract/search';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAgency } from '@/api/agency';
import { useSearch } from '@/api/search';
import { describeResultCount } from '@/models/search';
import { IconButton } from '../ui/IconButton';
import { LiveHeader } from '../ui/LiveHeader';
import { openRecord } from '../ui/navigation';
import { OverlappingContent } from '../ui/OverlappingContent';
import { SplitView } from '../ui/SplitView';
import { useIsSplit, useSplitCollapse } from '../ui/useSplitLayout';
import { RecentSearches } from './RecentSearches';
import { RecordPane } from './RecordPane';
import { ScanSheet } from './ScanSheet';
import { SearchForm } from './SearchForm';
import { SearchResults } from './SearchResults';
import { SubmittedTerms } from './SubmittedTerms';
import { TypeSelector } from './TypeSelector';
import { useSearchScreen } from './useSearchScreen';

export function SearchScreen(): ReactNode {
  const isSplit = useIsSplit();
  const { formatTime } = useAgency();
  const [recordHistory, setRecordHistory] = useState<RecordReference[]>([]);
  const [isScanning, setIsScanning] = useState(false);
  const screen = useSearchScreen(() => setRecordHistory([]));
  const search = useSearch(screen.submittedQuery);
  const subtitle = search.data
    ? `${describeResultCount(search.data)} · as of ${formatTime(search.data.fetchedAtMs)}`
    : 'Your agency’s records';

  useSplitCollapse(() => {
    for (const { type, id } of recordHistory) openRecord(type, id);
    setRecordHistory([]);
  });

  function openResult({ type, id }: RecordReference): void {
    if (isSplit) setRecordHistory([{ type, id }]);
    else openRecord(type, id);
  }

  function startScan(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function finishScan(query: SearchQuery): void {
    setIsScanning(false);
    screen.runSearch(query);
  }

  return (
    <SplitView detail={<RecordPane history={recordHistory} onChangeHistory={setRecordHistory} />}>
      <LiveHeader
        title="Search"
        subtitle={subtitle}
        hasOverlap
        isSnapshot
        actions={
          <IconButton
            icon={ScanBarcode}
            label="Scan license or VIN"
            variant="header"
            onPress={startScan}
          />
        }
      />
      {screen.submittedQuery ? (
        <SearchResults
          key={JSON.stringify(screen.submittedQuery)}
          search={search}
          selectedId={isSplit ? recordHistory[0]?.id : undefined}
          onOpenRecord={openResult}
        >
          <TypeSelector type={screen.submittedQuery.type} onSelect={screen.selectType} />
          <SubmittedTerms query={screen.submittedQuery} onEdit={screen.editSearch} />
        </SearchResults>
      ) : (
        <OverlappingContent keyboardDismissMode="interactive">
          <SearchForm
            form={screen.form}
            autoFocus={screen.shouldFocusForm}
            onSelectType={screen.selectType}
            onSubmit={screen.submitForm}
          />
          <RecentSearches searches={screen.recentSearches} onSelect={screen.runSearch} />
        </OverlappingContent>
      )}
      {isScanning && <ScanSheet onScan={finishScan} onClose={() => setIsScanning(false)} />}
    </SplitView>
  );
}
