import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { createElement, useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** PDF417 is on licenses and registrations. VIN labels use the others. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['pdf417', 'code39', 'code128', 'datamatrix', 'qr'],
};

export type CameraProblem = 'denied' | 'failed';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  onBarcode: (text: string) => void;
  onProblem: (problem: CameraProblem) => void;
}

export interface Scanner {
  openSettings: () => Promise<void>;
  /** Asks for the camera, fills its parent, and decodes on the device without taking a picture. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}

function ExpoCameraPreview({ isTorchOn, onBarcode, onProblem }: CameraPreviewProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  useEffect(() => {
    if (permission && !permission.granted) onProblem('denied');
  }, [permission, onProblem]);
  if (!permission?.granted) return null;

  return createElement(CameraView, {
    style: StyleSheet.absoluteFill,
    enableTorch: isTorchOn,
    barcodeScannerSettings: BARCODE_SETTINGS,
    // On Android `data` is a display value, which can omit a license's control characters.
    onBarcodeScanned: ({ raw, data }) => onBarcode(raw ?? data),
    onMountError: () => onProblem('failed'),
  });
}

export function createExpoScanner(): Scanner {
  return {
    openSettings,
    CameraPreview: ExpoCameraPreview,
  };
}
