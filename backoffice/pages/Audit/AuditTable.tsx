import { Spoiler, Table, Text } from '@mantine/core';
import type { AuditRow } from '@watchlamp/contract/administration/audit';
import { CircleX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Tag } from '../../components/ui/Tag';
import { useTimeFormatter } from '../../components/ui/useTimeFormatter';
import { getActionLabel, isFailureAction } from './actionLabels';
import classes from './AuditTable.module.css';
import { formatFieldName, getActorName, listDetailLines } from './describeEntry';

/** Three lines of small text. */
const COLLAPSED_DETAIL_HEIGHT = 52;

function CaptionedText({
  text,
  captionParts,
}: {
  text: string | null;
  captionParts: (string | null)[];
}): ReactNode {
  return (
    <>
      <Text size="sm" fw={500}>
        {text}
      </Text>
      <Text size="xs" c="dimmed">
        {captionParts.filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}

function EntryRow({ entry, time }: { entry: AuditRow; time: string }): ReactNode {
  const { action, actorId, ipAddress, targetType, targetId, targetLabel, detail } = entry;
  const actionLabel = getActionLabel(action);
  return (
    <Table.Tr className={classes.row}>
      <Table.Td c="dimmed">{time}</Table.Td>
      <Table.Td fw={500}>
        {isFailureAction(action) ? (
          <Tag icon={CircleX} color="red">
            {actionLabel}
          </Tag>
        ) : (
          actionLabel
        )}
      </Table.Td>
      <Table.Td>
        <CaptionedText text={getActorName(entry)} captionParts={[actorId, ipAddress]} />
      </Table.Td>
      <Table.Td>
        {targetType && (
          <CaptionedText
            text={targetLabel ?? targetId}
            captionParts={[formatFieldName(targetType), targetLabel && targetId]}
          />
        )}
      </Table.Td>
      <Table.Td>
        {detail && (
          <Spoiler
            maxHeight={COLLAPSED_DETAIL_HEIGHT}
            showLabel="Show all"
            hideLabel="Show less"
            styles={{ control: { fontSize: 'var(--mantine-font-size-xs)' } }}
          >
            <Text size="xs" c="dimmed">
              {listDetailLines(detail).join(' · ')}
            </Text>
          </Spoiler>
        )}
      </Table.Td>
    </Table.Tr>
  );
}

export function AuditTable({ entries }: { entries: AuditRow[] }): ReactNode {
  const formatTime = useTimeFormatter('medium');
  return (
    <Table layout="fixed">
      <Table.Thead visibleFrom="sm">
        <Table.Tr>
          <Table.Th w="19%">Time</Table.Th>
          <Table.Th w="20%">Action</Table.Th>
          <Table.Th w="18%">User</Table.Th>
          <Table.Th w="18%">Record</Table.Th>
          <Table.Th>Detail</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} time={formatTime(entry.at)} />
        ))}
      </Table.Tbody>
    </Table>
  );
}
