import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isImage, type AttachmentEntry } from '@/models/attachment';
import { NestedModal } from '../ui/AppModal';
import { FileCard } from './FileCard';
import { PhotoViewer } from './PhotoViewer';
import { useAttachStyles } from './styles';

interface AttachmentListProps {
  label: string;
  entries: AttachmentEntry[];
  isTargetShown?: boolean;
  /** Rendered at the right of each file that is not queued. */
  renderAccessory?: (entry: AttachmentEntry) => ReactNode;
}

export function AttachmentList({
  label,
  entries,
  isTargetShown,
  renderAccessory,
}: AttachmentListProps): ReactNode {
  const styles = useAttachStyles();
  const [viewedId, setViewedId] = useState<string | null>(null);
  const photos = entries.filter(isImage);
  const viewedPhoto = photos.find(({ id }) => id === viewedId);
  if (entries.length === 0) return null;

  return (
    <View>
      <View role="list" aria-label={label} style={styles.list}>
        {entries.map((entry) => (
          <FileCard
            key={entry.id}
            entry={entry}
            isTargetShown={isTargetShown}
            accessory={renderAccessory?.(entry)}
            onViewImage={() => setViewedId(entry.id)}
          />
        ))}
      </View>
      {viewedPhoto && (
        <NestedModal>
          <PhotoViewer
            photos={photos}
            photo={viewedPhoto}
            onSelect={setViewedId}
            onClose={() => setViewedId(null)}
          />
        </NestedModal>
      )}
    </View>
  );
}
