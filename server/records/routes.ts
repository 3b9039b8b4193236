import {
  involvementPageSchema,
  involvementsQuerySchema,
  recordDetailSchema,
  recordParamsSchema,
} from '@watchlamp/contract/recordDetail';
import { searchQuerySchema, searchReplySchema, type SearchQuery } from '@watchlamp/contract/search';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { createPausePlugin } from '../dispatchPriority';
import { defineRoute, type Route } from '../http/route';
import { describeRecordView, describeSearch } from './auditSubjects';
import { getInvolvementPage } from './involvements';
import { getRecord, getRecordDetail } from './recordDetail';
import { searchRecords } from './search/searchRecords';

/** A burst of searches must leave database connections and processor time for dispatches. */
const MAX_CONCURRENT_SEARCH_COUNT = 3;

/** Which field's index is the faster one then depends on the terms, so no plan can be cached. */
function hasCompetingIndexes(query: SearchQuery): boolean {
  const { plate, vin, serial, description, number, from, to } = query;
  return Boolean((plate && vin) || (serial && description) || (number && (from || to)));
}

export function createRecordRoutes(context: ServerContext): Route[] {
  const { database, lookupDatabase } = context;
  const pausePlugin = createPausePlugin(context.dispatchPriority);
  const queueSearch = pLimit(MAX_CONCURRENT_SEARCH_COUNT);
  return [
    defineRoute({
      method: 'GET',
      path: '/search',
      summary: 'Search persons, vehicles, property or incidents',
      access: 'officer',
      audit: 'record.search',
      query: searchQuerySchema,
      reply: searchReplySchema,
      handle: ({ query, now, writeAudit }) =>
        queueSearch(async () => {
          const searchDatabase = hasCompetingIndexes(query) ? database : lookupDatabase;
          const reply = await searchRecords(searchDatabase.withPlugin(pausePlugin), query, now);
          await writeAudit(lookupDatabase, describeSearch(query, reply));
          return reply;
        }),
    }),
    defineRoute({
      method: 'GET',
      path: '/records/:type/:id',
      summary: 'Get a record with its warnings, involvements and attachments',
      access: 'officer',
      audit: 'record.view',
      params: recordParamsSchema,
      reply: recordDetailSchema,
      async handle({ params, now, writeAudit }) {
        const detail = await getRecordDetail(lookupDatabase, params, now);
        await writeAudit(lookupDatabase, describeRecordView(detail, detail.warnings));
        return detail;
      },
    }),
    defineRoute({
      method: 'GET',
      path: '/records/:type/:id/involvements',
      summary: 'Get a further page of a record’s involvements',
      access: 'officer',
      audit: 'record.view',
      params: recordParamsSchema,
      query: involvementsQuerySchema,
      reply: involvementPageSchema,
      async handle({ params, query, now, writeAudit }) {
        const record = await getRecord(lookupDatabase, params);
        const offset = Number(query.cursor);
        const page = await getInvolvementPage(lookupDatabase, record, { offset, now });
        const detail = { involvementOffset: offset };
        await writeAudit(lookupDatabase, { ...describeRecordView(record), detail });
        return page;
      },
    }),
  ];
}
