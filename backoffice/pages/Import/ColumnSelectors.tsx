import { Box, MultiSelect, SimpleGrid, Text } from '@mantine/core';
import type { ColumnMapping, ImportPreview } from '@watchlamp/contract/import';
import type { ReactNode } from 'react';

export const FIELD_GRID_COLUMNS = { base: 1, xs: 2, lg: 3 };

interface ColumnSelectorsProps {
  preview: ImportPreview;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnSelectors({ preview, mapping, onChange }: ColumnSelectorsProps): ReactNode {
  const exampleByColumn = new Map(preview.columns.map(({ name, example }) => [name, example]));
  const usedColumns = preview.fields.flatMap((field) => field.columns);
  const unusedColumns = [...exampleByColumn.keys()].filter((name) => !usedColumns.includes(name));
  return (
    <>
      <SimpleGrid cols={FIELD_GRID_COLUMNS}>
        {preview.fields.map((field) => {
          const columns = mapping[field.name] ?? field.columns;
          const emptyText = field.isRequired ? 'Choose a column' : 'Not imported';
          return (
            <MultiSelect
              key={field.name}
              label={field.label}
              withAsterisk={field.isRequired}
              placeholder={columns.length === 0 ? emptyText : undefined}
              error={field.problem}
              data={[...exampleByColumn.keys()]}
              value={columns}
              onChange={(names) => onChange({ ...mapping, [field.name]: names })}
              searchable
              hidePickedOptions
              nothingFoundMessage="No such column"
              renderOption={({ option }) => (
                <Box miw={0}>
                  <Text size="sm">{option.value}</Text>
                  <Text size="xs" c="dimmed" truncate>
                    {exampleByColumn.get(option.value) || 'Empty in the first rows'}
                  </Text>
                </Box>
              )}
            />
          );
        })}
      </SimpleGrid>
      {unusedColumns.length > 0 && (
        <Text size="sm" c="dimmed">
          Columns not used: {unusedColumns.join(', ')}
        </Text>
      )}
    </>
  );
}
