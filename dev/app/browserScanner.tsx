import { useEffect, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { CameraPreviewProps, Scanner } from '@/device/scanner';
import { LIGHT_THEME, SPACING, TYPOGRAPHY } from '@/styles/theme';

function BarcodeTextInput({ onBarcode, onProblem }: CameraPreviewProps): ReactNode {
  useEffect(() => {
    void navigator.permissions.query({ name: 'camera' }).then(({ state }) => {
      if (state === 'denied') onProblem('denied');
    });
  }, [onProblem]);

  return (
    <TextInput
      aria-label="Barcode text"
      placeholder="No camera in the browser. Paste a barcode’s text, or type a VIN."
      placeholderTextColor={LIGHT_THEME.colors.onViewer}
      multiline
      onChangeText={onBarcode}
      style={styles.input}
    />
  );
}

/** In a browser, expo-camera loads its barcode reader from a CDN, so text stands in for it. */
export function createBrowserScanner(): Scanner {
  return {
    openSettings: async () => alert('Allow the camera in the browser’s site settings.'),
    CameraPreview: BarcodeTextInput,
  };
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.secondary,
    flex: 1,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: '20%',
    color: LIGHT_THEME.colors.onViewer,
  },
});
