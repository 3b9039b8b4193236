import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { getErrorMessage } from '@/models/apiError';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function RefreshFailedNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  return (
    <Notice tone="amber" title="Warnings may be out of date" message={getErrorMessage(error)}>
      <Button label="Retry" icon={RotateCw} variant="neutral" onPress={onRetry} />
    </Notice>
  );
}
