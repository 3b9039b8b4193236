import { existsSync } from 'node:fs';
import { appendFile, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getRefusedRowsFileName } from '@watchlamp/contract/import';

export interface RefusedRowsOutput {
  appendText(text: string): Promise<void>;
  /** Null until a row has been refused. */
  getPath(): string | null;
}

/** Never overwrites: an earlier file may hold corrections that have not been imported yet. */
async function createFile(directory: string, sourceFileName: string): Promise<string> {
  let path = join(directory, getRefusedRowsFileName(sourceFileName));
  for (let copyNumber = 2; existsSync(path); copyNumber++) {
    path = join(directory, getRefusedRowsFileName(sourceFileName, copyNumber));
  }
  await writeFile(path, '', { flag: 'wx', mode: 0o600 });
  return path;
}

/** Writes to `directory` or, where that is read-only, to a new temporary directory. */
export function createRefusedRowsOutput(
  sourceFileName: string,
  directory: string,
): RefusedRowsOutput {
  let path: string | null = null;
  return {
    async appendText(text) {
      path ??= await createFile(directory, sourceFileName).catch(async () =>
        createFile(await mkdtemp(join(tmpdir(), 'watchlamp-import-')), sourceFileName),
      );
      await appendFile(path, text);
    },
    getPath: () => path,
  };
}
