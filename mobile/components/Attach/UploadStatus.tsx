import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUploadPercent } from '@/api/attachments';
import { useIsLive } from '@/api/connection';
import { useRuntime } from '@/api/context';
import type { QueuedAttachment } from '@/models/attachment';
import type { OutboxFailure } from '@/models/outboxItem';
import { NestedModal } from '../ui/AppModal';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';
import { ChangeTargetSheet } from './ChangeTargetSheet';
import { useAttachStyles } from './styles';

function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const styles = useAttachStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layoutStyles.tightStack}
    >
      <View style={layoutStyles.row}>
        <AppText variant="caption" style={layoutStyles.fill}>
          Uploading
        </AppText>
        <AppText variant="caption">{`${percent}%`}</AppText>
      </View>
      <View style={styles.progressTrack}>
        <View style={[styles.progressFill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

function FailureNotice({
  upload,
  failure,
}: {
  upload: QueuedAttachment;
  failure: OutboxFailure;
}): ReactNode {
  const styles = useAttachStyles();
  const { lane } = useRuntime().uploads;
  const [isChangingTarget, setIsChangingTarget] = useState(false);
  return (
    <>
      <Notice tone="red" title="Failed" message={failure.message} />
      <View style={styles.buttonRow}>
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${upload.fileName}`}
          icon={RotateCw}
          variant="secondary"
          style={styles.rowButton}
          onPress={() => lane.retryItem(upload.id)}
        />
        {failure.code === 'target_not_found' && (
          <Button
            label="Change report"
            accessibilityLabel={`Change report for ${upload.fileName}`}
            icon={Pencil}
            variant="secondary"
            style={styles.rowButton}
            onPress={() => setIsChangingTarget(true)}
          />
        )}
      </View>
      {isChangingTarget && (
        <NestedModal>
          <ChangeTargetSheet upload={upload} onClose={() => setIsChangingTarget(false)} />
        </NestedModal>
      )}
    </>
  );
}

export function UploadStatus({ upload }: { upload: QueuedAttachment }): ReactNode {
  const percent = useUploadPercent(upload.id);
  const isLive = useIsLive();
  if (upload.failure) return <FailureNotice upload={upload} failure={upload.failure} />;
  if (percent !== null)
    return <ProgressBar label={`Uploading ${upload.fileName}`} percent={percent} />;
  return (
    <View style={layoutStyles.row}>
      {isLive ? (
        <Tag icon={Clock} label="Queued" />
      ) : (
        <Tag icon={CloudOff} tone="amber" label="Queued – waiting for connection" />
      )}
    </View>
  );
}
