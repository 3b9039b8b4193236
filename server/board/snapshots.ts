import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { coalesceRuns } from '../coalesceRuns';

const ENTITY_QUERIES = {
  calls: sql`select string_agg(call::text, ',' order by id collate "C") from published_calls where is_open`,
  units: sql`select string_agg(unit::text, ',' order by id collate "C") from published_units`,
};

export interface SerializedSnapshot {
  revision: number;
  json: Buffer;
  getGzippedJson(): Promise<Buffer>;
}

function serializeSnapshot(list: string, revision: number, entities: string): SerializedSnapshot {
  const json = Buffer.from(`{"revision":${revision},"${list}":[${entities}]}`);
  let gzippedJson: Promise<Buffer> | undefined;
  return { revision, json, getGzippedJson: () => (gzippedJson ??= promisify(gzip)(json)) };
}

/**
 * Returns a reader that checks the database's revision on every call, and fetches the entities only
 * when it differs from the cached one. One statement reads both, so they always match.
 */
export function createSnapshotReader(
  database: Database,
  list: keyof typeof ENTITY_QUERIES,
): () => Promise<SerializedSnapshot> {
  let latest: SerializedSnapshot | undefined;

  return coalesceRuns(async () => {
    const cached = latest;
    const changedEntities = sql<string | null>`
      case when revision is distinct from ${cached?.revision ?? null} then (${ENTITY_QUERIES[list]}) end`;
    const { revision, entities } = await database
      .selectFrom('board')
      .select(['revision', changedEntities.as('entities')])
      .executeTakeFirstOrThrow();
    if (revision === cached?.revision) return cached;
    latest = serializeSnapshot(list, revision, entities ?? '');
    return latest;
  });
}
