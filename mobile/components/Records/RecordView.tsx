import { formatRecordLabel, type RecordReference } from '@watchlamp/contract/records';
import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { useRecord } from '@/api/records';
import { useIsOffline } from '@/api/snapshotOptions';
import { getErrorCode, getErrorMessage } from '@/models/apiError';
import { RECORD_TYPE_LABELS } from '@/models/record';
import { AttachmentsCard } from '../Attach/AttachmentsCard';
import { Button } from '../ui/Button';
import { DetailCard } from '../ui/DetailCard';
import { EmptyState, ErrorState } from '../ui/EmptyState';
import { FieldError } from '../ui/FieldError';
import { layoutStyles } from '../ui/layoutStyles';
import { LiveHeader } from '../ui/LiveHeader';
import { LoadingCards } from '../ui/LoadingCards';
import { OverlappingContent } from '../ui/OverlappingContent';
import { PullToRefresh } from '../ui/PullToRefresh';
import { InvolvementsCard } from './InvolvementsCard';
import { RecordFieldsCard } from './RecordFieldsCard';
import { RefreshFailedNotice } from './RefreshFailedNotice';
import { ReportsCard } from './ReportsCard';
import { WarningBanner } from './WarningBanner';

interface RecordViewProps {
  reference: RecordReference;
  onOpenRecord: (reference: RecordReference) => void;
  onBack?: () => void;
}

function UnavailableRecord({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactNode {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="amber"
        title="Connect to open this record"
        hint="Records are not kept on the device. It opens when the connection returns."
      />
    );
  }
  if (getErrorCode(error) === 'record_not_found') {
    return (
      <EmptyState
        icon={FileX}
        tone="neutral"
        title="Record not found"
        hint="It was removed, or has not arrived from the records system yet."
      />
    );
  }
  return error ? (
    <ErrorState title="Could not open the record" error={error} onRetry={onRetry} />
  ) : (
    <LoadingCards count={2} />
  );
}

export function RecordView({ reference, onOpenRecord, onBack }: RecordViewProps): ReactNode {
  const { formatTime } = useAgency();
  const query = useRecord(reference);
  // An expunged record must leave the screen, although the query still holds its last reply.
  const detail = getErrorCode(query.error) === 'record_not_found' ? undefined : query.data;
  const typeLabel = RECORD_TYPE_LABELS[reference.type];
  const retryQuery = (): void => void query.refetch();

  return (
    <View testID="record-detail" style={layoutStyles.fill}>
      <LiveHeader
        title={detail ? formatRecordLabel(detail) : typeLabel}
        subtitle={detail ? `${typeLabel} · as of ${formatTime(detail.fetchedAtMs)}` : ''}
        onBack={onBack}
        hasSmallTitle
        hasOverlap
        isSnapshot
      />
      <OverlappingContent refreshControl={<PullToRefresh refresh={query.refetch} />}>
        {detail ? (
          <>
            <WarningBanner warnings={detail.warnings} onOpenRecord={onOpenRecord} />
            {query.isRefetchError && (
              <RefreshFailedNotice error={query.error} onRetry={retryQuery} />
            )}
            <RecordFieldsCard record={detail} />
            <ReportsCard reports={detail.reports} onOpenRecord={onOpenRecord} />
            <InvolvementsCard detail={detail} onOpenRecord={onOpenRecord}>
              {query.isFetchNextPageError && <FieldError message={getErrorMessage(query.error)} />}
              {query.hasNextPage && (
                <Button
                  label="Show more"
                  variant="secondary"
                  isBusy={query.isFetchingNextPage}
                  onPress={() => void query.fetchNextPage()}
                />
              )}
            </InvolvementsCard>
            <AttachmentsCard record={detail} attachments={detail.attachments} />
          </>
        ) : (
          <DetailCard>
            <UnavailableRecord error={query.error} onRetry={retryQuery} />
          </DetailCard>
        )}
      </OverlappingContent>
    </View>
  );
}
