import { open } from 'node:fs/promises';
import { onTestFinished, vi } from 'vitest';

/** Makes the next call of a FileHandle method in this process fail as it does on a full disk. */
export async function simulateFullDiskOnce(method: 'appendFile' | 'sync') {
  const handle = await open(import.meta.filename);
  const spy = vi.spyOn(Object.getPrototypeOf(handle), method);
  await handle.close();
  spy.mockRejectedValueOnce(
    Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }),
  );
  onTestFinished(() => spy.mockRestore());
}
