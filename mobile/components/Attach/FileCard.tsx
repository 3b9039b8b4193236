import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAgency } from '@/api/agency';
import { formatFileSummary, isImage, isQueued, type AttachmentEntry } from '@/models/attachment';
import { useLayout } from '@/styles/appearance';
import { MAX_TEXT_SCALE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';
import { DeleteUploadButton } from './DeleteUploadButton';
import { useAttachStyles } from './styles';
import { Thumbnail } from './Thumbnail';
import { UploadStatus } from './UploadStatus';
import { useDeviceViewer } from './useDeviceViewer';

interface FileCardProps {
  entry: AttachmentEntry;
  /** For a list that holds the files of several records. */
  isTargetShown?: boolean;
  accessory?: ReactNode;
  onViewImage: () => void;
}

export function FileCard({
  entry,
  isTargetShown,
  accessory,
  onViewImage,
}: FileCardProps): ReactNode {
  const styles = useAttachStyles();
  const { formatDateTime } = useAgency();
  const { openFile, isLoading } = useDeviceViewer(entry);
  const hasLargeText = useLayout().textScale > MAX_TEXT_SCALE.bar;
  const description = entry.uploadState === 'draft' ? '' : entry.description;

  return (
    <View role="listitem" style={styles.card}>
      <View style={styles.cardHeader}>
        <Touchable
          accessibilityHint="Opens the file"
          disabled={isLoading}
          onPress={isImage(entry) ? onViewImage : openFile}
          style={styles.cardSummary}
        >
          <Thumbnail entry={entry} isBusy={isLoading} />
          <View style={layoutStyles.fill}>
            <AppText variant="strong">{entry.fileName}</AppText>
            {description !== '' && (
              <AppText
                variant="secondary"
                numberOfLines={isImage(entry) && !hasLargeText ? 2 : undefined}
              >
                {description}
              </AppText>
            )}
            <AppText variant="caption">{formatFileSummary(entry)}</AppText>
            {entry.uploadState === 'done' && (
              <AppText variant="caption">{`${entry.createdByName} · ${formatDateTime(entry.createdAt)}`}</AppText>
            )}
            {isQueued(entry) && isTargetShown && (
              <AppText variant="caption">{`To: ${entry.target.label}`}</AppText>
            )}
          </View>
        </Touchable>
        {isQueued(entry) ? <DeleteUploadButton upload={entry} /> : accessory}
      </View>
      {isQueued(entry) && (
        <View style={styles.cardFooter}>
          <UploadStatus upload={entry} />
        </View>
      )}
    </View>
  );
}
