import type { RecordDetail } from '@watchlamp/contract/recordDetail';
import { formatRecordLabel, type RecordReference } from '@watchlamp/contract/records';
import Link2 from 'lucide-react-native/icons/link-2';
import { useState, type ReactNode } from 'react';
import { describeInvolvement } from '@/models/record';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DetailCard } from '../ui/DetailCard';
import { RecordRow } from './RecordRow';
import { RecordSummary } from './RecordSummary';

/** Keeps the attachments below this card within reach. A person with a badge is never collapsed. */
const COLLAPSED_ROW_COUNT = 6;

interface InvolvementsCardProps {
  detail: RecordDetail;
  onOpenRecord: (reference: RecordReference) => void;
  /** The control that loads the next page. */
  children?: ReactNode;
}

export function InvolvementsCard({
  detail,
  onOpenRecord,
  children,
}: InvolvementsCardProps): ReactNode {
  const { type, involvements, involvementCount } = detail;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleInvolvements = involvements.filter(
    ({ other, badges }, index) =>
      isExpanded || index < COLLAPSED_ROW_COUNT || (other.type === 'person' && badges.length > 0),
  );
  const title = involvementCount > 0 ? `Involvements (${involvementCount})` : 'Involvements';
  return (
    <DetailCard title={title} icon={Link2}>
      {involvementCount === 0 && <AppText variant="secondary">No linked records.</AppText>}
      {visibleInvolvements.map((involvement) => (
        <RecordRow
          key={involvement.id}
          type={involvement.other.type}
          caption={describeInvolvement(type, involvement)}
          title={formatRecordLabel(involvement.other)}
          onPress={() => onOpenRecord(involvement.other)}
        >
          <RecordSummary record={involvement.other} badges={involvement.badges} />
        </RecordRow>
      ))}
      {visibleInvolvements.length < involvements.length ? (
        <Button label="Show more" variant="secondary" onPress={() => setIsExpanded(true)} />
      ) : (
        children
      )}
    </DetailCard>
  );
}
