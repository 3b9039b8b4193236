import type { ReactNode } from 'react';

export function UploadQueue(): ReactNode {
  return null;
}
