import { existsSync } from 'node:fs';
import { appendFile, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, parse } from 'node:path';

export interface RefusedRowsOutput {
  appendText(text: string): Promise<void>;
  /** Null until a row has been refused. */
  getPath(): string | null;
}

/** Never overwrites: an earlier file may hold corrections that have not been imported yet. */
async function createFile(directory: string, baseName: string): Promise<string> {
  let path = join(directory, `${baseName}.refused.csv`);
  for (let copyNumber = 2; existsSync(path); copyNumber++) {
    path = join(directory, `${baseName}.${copyNumber}.refused.csv`);
  }
  await writeFile(path, '', { flag: 'wx', mode: 0o600 });
  return path;
}

/** Writes to `directory` or, where that is read-only, to a new temporary directory. */
export function createRefusedRowsOutput(sourcePath: string, directory: string): RefusedRowsOutput {
  const baseName = parse(sourcePath).name.replace(/(\.\d+)?\.refused$/, '');
  let path: string | null = null;
  return {
    async appendText(text) {
      path ??= await createFile(directory, baseName).catch(async () =>
        createFile(await mkdtemp(join(tmpdir(), 'watchlamp-import-')), baseName),
      );
      await appendFile(path, text);
    },
    getPath: () => path,
  };
}
