import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { showErrorToast, showToast } from './Toasts';

export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  function copyText(): void {
    setStringAsync(text).then(
      () => showToast('success', 'Copied'),
      (error: unknown) => showErrorToast('Not copied', error),
    );
  }
  return <IconButton icon={Copy} label={label} onPress={copyText} />;
}
