import { fileURLToPath } from 'node:url';

export function resolveFromRoot(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}
