import { Image } from 'expo-image';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import { useIsLive } from '@/api/connection';
import { getErrorMessage } from '@/models/apiError';
import type { AttachmentEntry } from '@/models/attachment';
import { useTheme } from '@/styles/appearance';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useAttachStyles } from './styles';
import { useDeviceViewer } from './useDeviceViewer';
import { usePhotoSource } from './usePhotoSource';

const MAX_ZOOM = 8;

/**
 * A photo downscaled to the screen would blur when zoomed. With `fill`, Android downscales only past
 * its bitmap limit, above which drawing a 50-megapixel photo would crash the app.
 */
const FULL_RESOLUTION_PROPS = {
  contentFit: 'fill',
  allowDownscaling: Platform.OS === 'android',
} as const;

interface ZoomablePhotoProps {
  photo: AttachmentEntry;
  zoomRef: Ref<ResumableZoomRefType>;
  /** Receives 1 for the next photo and -1 for the previous one. */
  onSwipe: (offset: number) => void;
}

function DisplayFailure({
  photo,
  onRetry,
}: {
  photo: AttachmentEntry;
  onRetry: () => void;
}): ReactNode {
  const { openFile, isLoading } = useDeviceViewer(photo);
  const isUnreachable = !useIsLive() && photo.uploadState === 'done';
  const hint = isUnreachable
    ? 'Connect to load this photo.'
    : 'It did not load, or this device cannot display its format.';
  return (
    <EmptyState icon={ImageOff} tone="neutral" title="Cannot show the photo" hint={hint}>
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
    </EmptyState>
  );
}

export function ZoomablePhoto({ photo, zoomRef, onSwipe }: ZoomablePhotoProps): ReactNode {
  const { colors } = useTheme();
  const styles = useAttachStyles();
  const { source, error } = usePhotoSource(photo);
  const [canvasSize, setCanvasSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasDisplayFailed, setHasDisplayFailed] = useState(false);

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'left') onSwipe(1);
    if (direction === 'right') onSwipe(-1);
  }

  function renderContent(): ReactNode {
    if (error)
      return (
        <EmptyState
          icon={ImageOff}
          tone="red"
          title="Cannot show the photo"
          hint={getErrorMessage(error)}
        />
      );
    if (hasDisplayFailed)
      return <DisplayFailure photo={photo} onRetry={() => setHasDisplayFailed(false)} />;
    return (
      <>
        <ResumableZoom ref={zoomRef} maxScale={MAX_ZOOM} extendGestures onSwipe={handleSwipe}>
          <Image
            accessible
            accessibilityLabel={photo.fileName}
            source={source}
            // The default policy would keep the photo unencrypted in a disk cache.
            cachePolicy="none"
            {...FULL_RESOLUTION_PROPS}
            style={
              aspectRatio ? fitContainer(aspectRatio, canvasSize) : [canvasSize, styles.hidden]
            }
            onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
            onError={() => setHasDisplayFailed(true)}
          />
        </ResumableZoom>
        {aspectRatio === null && (
          <ActivityIndicator
            aria-label="Loading the photo"
            size="large"
            color={colors.onViewer}
            style={StyleSheet.absoluteFill}
          />
        )}
      </>
    );
  }

  return (
    <View
      style={styles.viewerCanvas}
      onLayout={({ nativeEvent: { layout } }) =>
        setCanvasSize({ width: layout.width, height: layout.height })
      }
    >
      {renderContent()}
    </View>
  );
}
