import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  involvementPageSchema,
  recordDetailSchema,
  type InvolvementPage,
  type RecordDetail,
} from '@watchlamp/contract/recordDetail';
import type { RecordReference } from '@watchlamp/contract/records';
import { useRuntime } from './context';
import { useSnapshotOptions, type Snapshot } from './snapshotOptions';

/** The first page is the record itself. An involvement added between pages can repeat a row. */
function mergePages({ pages }: InfiniteData<InvolvementPage>): Snapshot<RecordDetail> {
  const involvements = pages.flatMap((page) => page.involvements);
  const involvementsById = new Map(
    involvements.map((involvement) => [involvement.id, involvement]),
  );
  return { ...(pages[0] as Snapshot<RecordDetail>), involvements: [...involvementsById.values()] };
}

export function useRecord({
  type,
  id,
}: RecordReference): UseInfiniteQueryResult<Snapshot<RecordDetail>> {
  const { api, serverClock } = useRuntime();
  const url = `/records/${type}/${encodeURIComponent(id)}`;
  const fetchDetail = async (): Promise<Snapshot<RecordDetail>> => ({
    fetchedAtMs: serverClock.getNowMs(),
    ...(await api.sendRequest(recordDetailSchema, { url })),
  });
  return useInfiniteQuery({
    ...useSnapshotOptions(),
    queryKey: ['record', type, id],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor }): Promise<InvolvementPage> =>
      cursor === null
        ? fetchDetail()
        : api.sendRequest(involvementPageSchema, {
            url: `${url}/involvements`,
            params: { cursor },
          }),
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
}
