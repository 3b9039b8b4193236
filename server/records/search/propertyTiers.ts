import type { SearchQuery } from '@watchlamp/contract/search';
import { toSearchKey } from '@watchlamp/contract/searchKey';
import { sql } from 'kysely';
import { buildWordQuery } from '../descriptionWords';
import { listFieldTiers, matchKey, type SearchTier } from './conditions';

export function listPropertyTiers({ serial, description = '' }: SearchQuery): SearchTier[] {
  const fields = matchKey(sql`serial_key`, toSearchKey(serial));
  const wholeWordQuery = buildWordQuery(description, 'whole');
  if (wholeWordQuery) {
    fields.push({
      exact: sql`description_words @@ ${wholeWordQuery}::tsquery`,
      partial: sql`description_words @@ ${buildWordQuery(description, 'prefix')}::tsquery`,
    });
  }
  return listFieldTiers(
    fields,
    (condition) => sql`select id, 0 as distance from properties where ${condition}`,
  );
}
