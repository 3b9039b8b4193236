import type { ReactNode } from 'react';
import type { Call } from '@watchlamp/contract/calls';

export function CallAttachSheet(_props: { call: Call; onClose: () => void }): ReactNode {
  return null;
}
