import type { UseMutationResult } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useRuntime } from '@/api/context';
import type { PickResult } from '@/api/uploads/draftEditor';
import type { FileSource } from '@/device/filePicker';
import { formatFileSize } from '@/models/attachment';
import { useTheme } from '@/styles/appearance';
import { MAX_TEXT_SCALE, SIZE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { Notice } from '../ui/Notice';
import { showErrorToast } from '../ui/Toasts';
import { Touchable } from '../ui/Touchable';
import { useAttachStyles } from './styles';

const SOURCES = [
  { source: 'camera', label: 'Camera', icon: Camera },
  { source: 'library', label: 'Library', icon: Images },
  { source: 'files', label: 'File', icon: FolderOpen },
] as const;

function PermissionNotice(): ReactNode {
  const { media } = useRuntime().services;
  function openSettings(): void {
    media
      .openSystemSettings()
      .catch((error: unknown) => showErrorToast('Could not open settings', error));
  }
  return (
    <Notice
      tone="amber"
      title="Camera access is off"
      message="To take photos, allow Watchlamp to use the camera in your device’s settings. Library and File still work."
    >
      <Button label="Open settings" icon={Settings} variant="neutral" onPress={openSettings} />
    </Notice>
  );
}

/** The three ways to add a file, and why the last attempt did not add one. */
export function FileSources({
  pick,
}: {
  pick: UseMutationResult<PickResult, Error, FileSource>;
}): ReactNode {
  const color = useTheme().tones.green.foreground;
  const styles = useAttachStyles();
  return (
    <>
      <View style={layoutStyles.row}>
        {SOURCES.map(({ source, label, icon: Icon }) => (
          <Touchable
            key={source}
            disabled={pick.isPending}
            onPress={() => pick.mutate(source)}
            style={styles.sourceButton}
          >
            {pick.isPending && pick.variables === source ? (
              <ActivityIndicator aria-hidden size={SIZE.icon} color={color} />
            ) : (
              <Icon size={SIZE.icon} color={color} />
            )}
            <AppText variant="control" color={color} maxScale={MAX_TEXT_SCALE.bar}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      {pick.data?.isPermissionDenied && <PermissionNotice />}
      {pick.error && <Notice tone="red" title="Nothing was added" message={pick.error.message} />}
      {pick.data?.rejectedFiles.map(({ fileName, sizeBytes, message }, index) => (
        <Notice
          key={index}
          tone="red"
          title={`${fileName} (${formatFileSize(sizeBytes)}) was not added`}
          message={message}
        />
      ))}
    </>
  );
}
