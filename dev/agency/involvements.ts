import type { LinkItem } from '@watchlamp/contract/link/changes';

type RecordType = LinkItem<'involvements'>['fromType'];

/** Every fictional record's id starts with its type. */
type RecordId = `${RecordType}-${string}`;

function getRecordType(id: RecordId): RecordType {
  return id.split('-')[0] as RecordType;
}

export function buildInvolvement(
  fromId: RecordId,
  role: string,
  toId: RecordId,
): LinkItem<'involvements'> {
  return {
    id: `${fromId}:${toId}`,
    fromType: getRecordType(fromId),
    fromId,
    toType: getRecordType(toId),
    toId,
    role,
  };
}
