import type { ReactNode } from 'react';

export function AccountSecurity(): ReactNode {
  return null;
}
