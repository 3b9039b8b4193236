import { Box, MultiSelect, SimpleGrid, Text } from '@mantine/core';
import type { ImportOptions, ImportPreview } from '@watchlamp/contract/import';
import type { ReactNode } from 'react';

export const FIELD_GRID_COLUMNS = { base: 1, xs: 2, lg: 3 };

type PreviewField = ImportPreview['fields'][number];

interface ColumnSelectorsProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

function formatConstant(value: string): string {
  return `Every row: ${value}`;
}

/** An edit shows at once, before the preview that reflects it has arrived. */
function getSelection(field: PreviewField, { mapping, constants }: ImportOptions): string[] {
  const editedColumns = mapping[field.name];
  const constant = editedColumns ? constants?.[field.name] : field.constant;
  return constant ? [formatConstant(constant)] : (editedColumns ?? field.columns);
}

/** A field has either columns or a constant, so the latest pick replaces the other sort. */
function applySelection(
  field: PreviewField,
  options: ImportOptions,
  selection: string[],
): ImportOptions {
  const constantLabels = field.choices.map(formatConstant);
  const constant = field.choices.find((choice) => formatConstant(choice) === selection.at(-1));
  const columns = constant ? [] : selection.filter((name) => !constantLabels.includes(name));
  const { [field.name]: previousConstant, ...constants } = options.constants ?? {};
  if (constant) constants[field.name] = constant;
  return { ...options, constants, mapping: { ...options.mapping, [field.name]: columns } };
}

export function ColumnSelectors({ preview, options, onChange }: ColumnSelectorsProps): ReactNode {
  const exampleByColumn = new Map(preview.columns.map(({ name, example }) => [name, example]));
  const usedColumns = preview.fields.flatMap((field) => field.columns);
  const unusedColumns = [...exampleByColumn.keys()].filter((name) => !usedColumns.includes(name));
  return (
    <>
      <SimpleGrid cols={FIELD_GRID_COLUMNS}>
        {preview.fields.map((field) => {
          const selection = getSelection(field, options);
          const emptyText = field.isRequired ? 'Choose a column' : 'Not imported';
          const placeholder = field.choices.length > 0 ? 'Choose a column or a value' : emptyText;
          return (
            <MultiSelect
              key={field.name}
              label={field.label}
              withAsterisk={field.isRequired}
              placeholder={selection.length === 0 ? placeholder : undefined}
              error={field.problem}
              data={[...field.choices.map(formatConstant), ...exampleByColumn.keys()]}
              value={selection}
              onChange={(names) => onChange(applySelection(field, options, names))}
              searchable
              hidePickedOptions
              nothingFoundMessage="No such column"
              renderOption={({ option }) => (
                <Box miw={0}>
                  <Text size="sm">{option.value}</Text>
                  {exampleByColumn.has(option.value) && (
                    <Text size="xs" c="dimmed" truncate>
                      {exampleByColumn.get(option.value) || 'Empty in the first rows'}
                    </Text>
                  )}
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
