import { useState, type ReactNode } from 'react';
import { useUploadDrafts } from '@/api/attachments';
import { formatCount } from '@/models/plural';
import type { AttachOrigin } from '@/models/upload';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { AttachSheet } from './AttachSheet';

/** Files that were picked and never submitted, for one origin or, without `originKey`, for all. */
export function DraftNotices({ originKey }: { originKey?: string }): ReactNode {
  const [openOrigin, setOpenOrigin] = useState<AttachOrigin | null>(null);
  const drafts = useUploadDrafts()
    .filter(({ files }) => files.length > 0)
    .filter(({ origin }) => originKey === undefined || origin.key === originKey);
  return (
    <>
      {drafts.map(({ origin, files }) => (
        <Notice
          key={origin.key}
          tone="amber"
          title={`${formatCount(files.length, 'file')} not attached yet`}
          message={`Draft for ${origin.label}`}
        >
          <Button
            label="Continue"
            accessibilityLabel={`Continue draft for ${origin.label}`}
            variant="neutral"
            onPress={() => setOpenOrigin(origin)}
          />
        </Notice>
      ))}
      {openOrigin && <AttachSheet origin={openOrigin} onClose={() => setOpenOrigin(null)} />}
    </>
  );
}
