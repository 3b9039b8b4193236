import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useThumbnailUri } from '@/api/attachments';
import { isImage, type AttachmentEntry } from '@/models/attachment';
import { useTheme } from '@/styles/appearance';
import { SIZE } from '@/styles/theme';
import { useAttachStyles } from './styles';

export function Thumbnail({
  entry,
  isBusy,
}: {
  entry: AttachmentEntry;
  isBusy: boolean;
}): ReactNode {
  const { tones } = useTheme();
  const styles = useAttachStyles();
  const uri = useThumbnailUri(entry);
  const { background, foreground } = isImage(entry) ? tones.green : tones.blue;
  const Icon = isImage(entry) ? ImageIcon : FileText;
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: background }]}>
      {isBusy ? (
        <ActivityIndicator color={foreground} />
      ) : (
        <Icon size={SIZE.icon} color={foreground} />
      )}
      {uri !== null && <Image source={uri} cachePolicy="none" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
