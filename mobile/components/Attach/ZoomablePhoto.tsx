import { Image } from 'expo-image';
import { useState, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import type { AttachmentEntry } from '@/models/attachment';
import { useTheme } from '@/styles/appearance';
import { PhotoFailure } from './PhotoFailure';
import { useAttachStyles } from './styles';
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

  if (error || hasDisplayFailed) {
    return (
      <PhotoFailure photo={photo} readError={error} onRetry={() => setHasDisplayFailed(false)} />
    );
  }
  return (
    <View
      style={styles.viewerCanvas}
      onLayout={({ nativeEvent: { layout } }) =>
        setCanvasSize({ width: layout.width, height: layout.height })
      }
    >
      <ResumableZoom ref={zoomRef} maxScale={MAX_ZOOM} extendGestures onSwipe={handleSwipe}>
        <Image
          accessible
          accessibilityLabel={photo.fileName}
          source={source}
          // The default policy would keep the photo unencrypted in a disk cache.
          cachePolicy="none"
          {...FULL_RESOLUTION_PROPS}
          style={aspectRatio ? fitContainer(aspectRatio, canvasSize) : [canvasSize, styles.hidden]}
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
    </View>
  );
}
