import type { RecordReference, Report } from '@watchlamp/contract/records';
import type { ReactNode } from 'react';
import { DetailCard } from '../ui/DetailCard';
import { RECORD_ICONS } from './recordIcons';
import { RecordRow } from './RecordRow';

interface ReportsCardProps {
  reports: Report[];
  onOpenRecord: (reference: RecordReference) => void;
}

export function ReportsCard({ reports, onOpenRecord }: ReportsCardProps): ReactNode {
  if (reports.length === 0) return null;
  return (
    <DetailCard title={`Reports (${reports.length})`} icon={RECORD_ICONS.report}>
      {reports.map(({ number, title }) => (
        <RecordRow
          key={number}
          type="report"
          caption={title || 'Report'}
          title={number}
          onPress={() => onOpenRecord({ type: 'report', id: number })}
        />
      ))}
    </DetailCard>
  );
}
