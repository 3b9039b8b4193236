import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import type { ServerProblem } from '@/api/servers';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function ServerProblemNotice({
  problem,
  onRetry,
}: {
  problem: ServerProblem;
  onRetry: () => void;
}): ReactNode {
  return (
    <Notice tone="red" title={problem.title} message={problem.message}>
      {problem.canRetry && (
        <Button label="Retry" icon={RotateCw} variant="destructive" onPress={onRetry} />
      )}
    </Notice>
  );
}
