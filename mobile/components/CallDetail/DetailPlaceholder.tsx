import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useRuntime } from '@/api/context';
import { Button } from '../ui/Button';
import { LoadingCards } from '../ui/LoadingCards';
import { Notice } from '../ui/Notice';

/** Says what is missing, so that an absent safety brief is not read as "no danger". */
export function DetailPlaceholder({ error }: { error: Error | null }): ReactNode {
  const { refreshBoard } = useRuntime().liveConnection;
  if (!error) return <LoadingCards count={2} isInline />;
  return (
    <Notice
      tone="amber"
      title="The safety brief and comments are not loaded"
      message={error.message}
    >
      <Button label="Retry" icon={RotateCw} variant="neutral" onPress={() => void refreshBoard()} />
    </Notice>
  );
}
