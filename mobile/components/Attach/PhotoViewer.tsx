import type { Attachment } from '@watchlamp/contract/attachments';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { use, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { useAgency } from '@/api/agency';
import { formatFileSummary, type AttachmentEntry } from '@/models/attachment';
import { AppearanceContext } from '@/styles/appearance';
import { MAX_TEXT_SCALE, NIGHT_THEME } from '@/styles/theme';
import { AppModal } from '../ui/AppModal';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layoutStyles';
import { useAttachStyles } from './styles';
import { ZoomablePhoto } from './ZoomablePhoto';

const ZOOM_STEP = 2;

interface PhotoViewerProps {
  photos: AttachmentEntry[];
  photo: AttachmentEntry;
  onSelect: (id: string) => void;
  onClose: () => void;
}

function Provenance({ attachment }: { attachment: Attachment }): ReactNode {
  const { formatDateTime } = useAgency();
  return (
    <>
      <AppText variant="caption">{`${attachment.createdByName} · ${formatDateTime(attachment.createdAt)}`}</AppText>
      <AppText variant="caption" selectable>{`SHA-256 ${attachment.sha256}`}</AppText>
    </>
  );
}

function ViewerContent({ photos, photo, onSelect, onClose }: PhotoViewerProps): ReactNode {
  const styles = useAttachStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const index = photos.indexOf(photo);

  function selectNeighbor(offset: number): void {
    const neighbor = photos[index + offset];
    if (neighbor) onSelect(neighbor.id);
  }

  function multiplyZoom(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <View
      style={[
        styles.viewer,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View style={[layoutStyles.row, styles.viewerBar]}>
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="heading" maxScale={MAX_TEXT_SCALE.bar}>
            {photo.fileName}
          </AppText>
          <AppText
            variant="caption"
            maxScale={MAX_TEXT_SCALE.bar}
          >{`${index + 1} of ${photos.length} · ${formatFileSummary(photo)}`}</AppText>
        </View>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      <ZoomablePhoto key={photo.id} photo={photo} zoomRef={zoomRef} onSwipe={selectNeighbor} />
      <ScrollView
        tabIndex={0}
        style={styles.viewerCaption}
        contentContainerStyle={styles.viewerBar}
      >
        {photo.uploadState !== 'draft' && photo.description !== '' && (
          <AppText selectable>{photo.description}</AppText>
        )}
        {photo.uploadState === 'done' ? (
          <Provenance attachment={photo} />
        ) : (
          <AppText variant="caption">Not uploaded yet</AppText>
        )}
      </ScrollView>
      <View style={[layoutStyles.row, styles.viewerBar]}>
        <IconButton icon={ZoomOut} label="Zoom out" onPress={() => multiplyZoom(1 / ZOOM_STEP)} />
        <IconButton icon={ZoomIn} label="Zoom in" onPress={() => multiplyZoom(ZOOM_STEP)} />
        <View style={layoutStyles.fill} />
        <IconButton
          icon={ChevronLeft}
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => selectNeighbor(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next photo"
          isDisabled={index === photos.length - 1}
          onPress={() => selectNeighbor(1)}
        />
      </View>
    </View>
  );
}

/** Dark in both themes, as photo viewers are. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const appearance = use(AppearanceContext);
  return (
    <AppModal label="Photo viewer" onClose={props.onClose}>
      <StatusBar style="light" />
      <AppearanceContext value={{ ...appearance, theme: NIGHT_THEME }}>
        <ViewerContent {...props} />
      </AppearanceContext>
    </AppModal>
  );
}
