import ExternalLink from 'lucide-react-native/icons/external-link';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useIsLive } from '@/api/connection';
import { getErrorMessage } from '@/models/apiError';
import type { AttachmentEntry } from '@/models/attachment';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useAttachStyles } from './styles';
import { useDeviceViewer } from './useDeviceViewer';

interface PhotoFailureProps {
  photo: AttachmentEntry;
  /** Set if the copy on the device could not be read, and null if only its display failed. */
  readError: unknown;
  onRetry: () => void;
}

export function PhotoFailure({ photo, readError, onRetry }: PhotoFailureProps): ReactNode {
  const styles = useAttachStyles();
  const { openFile, isLoading } = useDeviceViewer(photo);
  const isUnreachable = !useIsLive() && photo.uploadState === 'done';
  const displayHint = isUnreachable
    ? 'Connect to load this photo.'
    : 'It did not load, or this device cannot display its format.';
  const actions = (
    <>
      <Button label="Retry" icon={RotateCw} variant="secondary" onPress={onRetry} />
      {!isUnreachable && (
        <Button
          label="Open in another app"
          icon={ExternalLink}
          variant="neutral"
          isBusy={isLoading}
          onPress={openFile}
        />
      )}
    </>
  );
  return (
    <ScrollView contentContainerStyle={styles.viewerMessage}>
      <EmptyState
        icon={ImageOff}
        tone="neutral"
        title="Cannot show the photo"
        hint={readError ? getErrorMessage(readError) : displayHint}
      >
        {readError ? null : actions}
      </EmptyState>
    </ScrollView>
  );
}
