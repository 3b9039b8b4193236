import { Group, Table, Text } from '@mantine/core';
import type { ImportPreview } from '@watchlamp/contract/import';
import { CircleAlert, Rows3 } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { Tag } from '../../components/ui/Tag';
import classes from './Import.module.css';

export function PreviewTable({ preview }: { preview: ImportPreview }): ReactNode {
  if (preview.rows.length === 0) {
    return (
      <EmptyState
        icon={Rows3}
        title="No rows"
        hint="No row could be read under the header. Check the export and upload it again."
      />
    );
  }
  const fields = preview.fields.filter((field) => field.columns.length > 0 || field.constant);
  return (
    <Table.ScrollContainer
      minWidth={0}
      type="native"
      tabIndex={0}
      role="group"
      aria-label="First rows"
    >
      <Table>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={64}>Line</Table.Th>
            {fields.map(({ name, label }) => (
              <Table.Th key={name}>{label}</Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {preview.rows.map(({ line, values, cause }) => (
            <Table.Tr key={line}>
              <Table.Td c="dimmed">{line}</Table.Td>
              {cause ? (
                <Table.Td colSpan={fields.length}>
                  <Group gap="xs" wrap="nowrap">
                    <Tag icon={CircleAlert} color="red">
                      Refused
                    </Tag>
                    <Text size="sm" className={classes.cause}>
                      {cause}
                    </Text>
                  </Group>
                </Table.Td>
              ) : (
                fields.map(({ name }) => (
                  <Table.Td key={name} className={classes.previewCell} title={values[name]}>
                    {values[name]}
                  </Table.Td>
                ))
              )}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
