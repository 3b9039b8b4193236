import {
  involvementPageSchema,
  involvementsQuerySchema,
  recordDetailSchema,
  recordParamsSchema,
} from '@watchlamp/contract/recordDetail';
import { searchQuerySchema, searchReplySchema } from '@watchlamp/contract/search';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { defineRoute, type Route } from '../http/route';
import { describeRecordView, describeSearch } from './auditSubjects';
import { getInvolvementPage } from './involvements';
import { getRecord, getRecordDetail } from './recordDetail';
import { searchRecords } from './search/searchRecords';

/** A burst of searches must leave database connections and processor time for dispatches. */
const MAX_CONCURRENT_SEARCH_COUNT = 4;

export function createRecordRoutes({ database }: ServerContext): Route[] {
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
          const reply = await searchRecords(database, query, now);
          await writeAudit(database, describeSearch(query, reply));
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
        const detail = await getRecordDetail(database, params, now);
        await writeAudit(database, describeRecordView(detail, detail.warnings));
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
        const record = await getRecord(database, params);
        const offset = Number(query.cursor);
        const page = await getInvolvementPage(database, record, { offset, now });
        const detail = { involvementOffset: offset };
        await writeAudit(database, { ...describeRecordView(record), detail });
        return page;
      },
    }),
  ];
}
