import type { Scanner } from '@/device/scanner';

export function createBrowserScanner(): Scanner {
  return {};
}
