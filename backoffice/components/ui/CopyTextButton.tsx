import { Button } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { ICON_SIZE } from '../../styles/theme';

export function CopyTextButton({ text, label }: { text: string; label: string }): ReactNode {
  const { copy, copied, error } = useClipboard();
  const Icon = copied ? Check : Copy;
  const idleLabel = error ? 'Select the text to copy it' : label;
  return (
    <Button
      variant="light"
      leftSection={<Icon size={ICON_SIZE.medium} />}
      onClick={() => copy(text)}
    >
      {copied ? 'Copied' : idleLabel}
    </Button>
  );
}
