import { IMPORT_RETENTION_HOURS } from '@watchlamp/contract/import';
import { Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useImportUploads } from '../../api/imports';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryContent } from '../../components/ui/QueryContent';
import { SectionCard } from '../../components/ui/SectionCard';
import classes from './Import.module.css';
import { UploadSummary } from './UploadSummary';

export function RecentUploads(): ReactNode {
  const query = useImportUploads();
  return (
    <SectionCard
      title="Recent files"
      description={`Files and their refused rows are deleted after ${IMPORT_RETENTION_HOURS} hours. Imported rows stay.`}
    >
      <QueryContent query={query}>
        {(uploads) => (
          <div>
            {uploads.length === 0 && (
              <EmptyState
                icon={Inbox}
                title="No recent files"
                hint="Start with zones and units, then records, then their warnings and involvements."
              />
            )}
            {uploads.map((upload) => (
              <Link key={upload.id} to={`?upload=${upload.id}`} className={classes.uploadLink}>
                <UploadSummary upload={upload} />
              </Link>
            ))}
          </div>
        )}
      </QueryContent>
    </SectionCard>
  );
}
