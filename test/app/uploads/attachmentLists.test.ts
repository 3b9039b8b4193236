import type { Attachment } from '@watchlamp/contract/attachments';
import { expect, test } from 'vitest';
import { formatFileSize, listRecordAttachments, type QueuedAttachment } from '@/models/attachment';
import { getReportTarget } from '@/models/upload';

const buildStored = (id: string, targetId = 'R-100') =>
  ({ id, targetType: 'report', targetId, uploadState: 'done' }) as Attachment;
const buildQueued = (id: string, reportNumber = 'R-100') =>
  ({ id, target: getReportTarget(reportNumber), uploadState: 'queued' }) as QueuedAttachment;

function listReportIds(sources: Partial<Parameters<typeof listRecordAttachments>[1]>) {
  const allSources = { fetched: [], uploaded: [], queued: [], ...sources };
  return listRecordAttachments({ type: 'report', id: 'R-100' }, allSources).map(({ id }) => id);
}

test('queued files come first, then stored files newest first', () => {
  const ids = listReportIds({
    fetched: [buildStored('oldest')],
    uploaded: [buildStored('older'), buildStored('newest')],
    queued: [buildQueued('queued')],
  });

  expect(ids).toEqual(['queued', 'newest', 'older', 'oldest']);
});

test('a file known from every source is listed once', () => {
  expect(
    listReportIds({
      fetched: [buildStored('a')],
      uploaded: [buildStored('a')],
      queued: [buildQueued('a')],
    }),
  ).toEqual(['a']);
});

test('a file queued under another spelling of the number is listed', () => {
  expect(listReportIds({ queued: [buildQueued('a', 'r 100')] })).toEqual(['a']);
});

test('the files of another report are not listed', () => {
  expect(
    listReportIds({ uploaded: [buildStored('a', 'R-200')], queued: [buildQueued('b', 'R-200')] }),
  ).toEqual([]);
});

test.for([
  [1, '1 KB'],
  [1_048_000, '1 MB'],
  [26_214_400, '25 MB'],
  [26_214_401, '25.1 MB'],
] as const)('%i bytes read as %s', ([sizeBytes, expected]) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
