import type { RecordDetail } from '@watchlamp/contract/recordDetail';
import { formatRecordLabel, type RecordReference } from '@watchlamp/contract/records';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactNode } from 'react';
import { describeInvolvement } from '@/models/record';
import { AppText } from '../ui/AppText';
import { DetailCard } from '../ui/DetailCard';
import { RecordRow } from './RecordRow';
import { RecordSummary } from './RecordSummary';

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
  const title = involvementCount > 0 ? `Involvements (${involvementCount})` : 'Involvements';
  return (
    <DetailCard title={title} icon={Link2}>
      {involvementCount === 0 && <AppText variant="secondary">No linked records.</AppText>}
      {involvements.map((involvement) => (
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
      {children}
    </DetailCard>
  );
}
