import type { SearchQuery } from '@watchlamp/contract/search';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRuntime } from '@/api/context';
import type { CameraProblem } from '@/device/scanner';
import { createStylesHook } from '@/styles/appearance';
import { RADIUS, SPACING } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { useBarcodeScan } from './useBarcodeScan';

const TITLE = 'Scan license or VIN';

interface ScanSheetProps {
  onScan: (query: SearchQuery) => void;
  onClose: () => void;
}

export function ScanSheet({ onScan, onClose }: ScanSheetProps): ReactNode {
  const { CameraPreview, openSettings } = useRuntime().services.scanner;
  const styles = useStyles();
  const scan = useBarcodeScan(onScan);
  const [cameraProblem, setCameraProblem] = useState<CameraProblem | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (cameraProblem === 'denied') {
    return (
      <Sheet
        title={TITLE}
        onClose={onClose}
        footer={<Button label="Open settings" onPress={() => void openSettings()} />}
      >
        <EmptyState
          icon={CameraOff}
          tone="neutral"
          title="Camera access is off"
          hint="Allow Watchlamp to use the camera in the device’s settings, or type the search instead."
        />
      </Sheet>
    );
  }
  if (cameraProblem === 'failed') {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <EmptyState
          icon={CameraOff}
          tone="red"
          title="The camera did not start"
          hint="Close other apps that use it and try again, or type the search instead."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      footer={
        <Button
          label={isTorchOn ? 'Turn light off' : 'Turn light on'}
          icon={isTorchOn ? FlashlightOff : Flashlight}
          variant="secondary"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    >
      <View style={styles.viewfinder}>
        <CameraPreview
          isTorchOn={isTorchOn}
          onBarcode={scan.handleBarcode}
          onProblem={setCameraProblem}
        />
        <View style={styles.aimingFrame} />
      </View>
      {scan.hasSeenOtherBarcode && (
        <Notice tone="neutral" message="That barcode is not a license or a VIN. Still scanning." />
      )}
      <AppText variant="secondary" style={layoutStyles.centeredText}>
        Aim at the back of a license or the VIN label in the door. No picture is kept.
      </AppText>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewfinder: {
    aspectRatio: 3 / 2,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.viewerBackground,
  },
  aimingFrame: {
    position: 'absolute',
    top: '22%',
    bottom: '22%',
    left: SPACING.lg,
    right: SPACING.lg,
    borderWidth: SPACING.xxs,
    borderRadius: RADIUS.control,
    borderColor: colors.onViewer,
    pointerEvents: 'none',
  },
}));
