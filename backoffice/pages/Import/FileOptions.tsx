import { Checkbox, NativeSelect, SimpleGrid, Stack } from '@mantine/core';
import { CODE_PAGES, type ImportOptions, type ImportPreview } from '@watchlamp/contract/import';
import type { ReactNode } from 'react';
import { FIELD_GRID_COLUMNS } from './ColumnSelectors';
import { DateOptions } from './DateOptions';

const ENCODING_CHOICES = [
  { value: '', label: 'Unicode or Windows, as Excel saves' },
  { value: 'windows-1252', label: 'Windows, Western (1252)' },
  { value: 'windows-1250', label: 'Windows, Central European (1250)' },
  { value: 'mac-roman', label: 'Macintosh (Mac Roman)' },
  { value: 'cp437', label: 'MS-DOS, United States (437)' },
  { value: 'cp850', label: 'MS-DOS, Western European (850)' },
];

interface FileOptionsProps {
  options: ImportOptions;
  /** Undefined where the file could not be read, which another encoding may fix. */
  preview: ImportPreview | undefined;
  onChange: (options: ImportOptions) => void;
}

export function FileOptions({ options, preview, onChange }: FileOptionsProps): ReactNode {
  return (
    <Stack>
      <SimpleGrid cols={FIELD_GRID_COLUMNS}>
        <NativeSelect
          label="Encoding"
          description="Change it if accented letters look wrong."
          data={ENCODING_CHOICES}
          value={options.encoding ?? ''}
          onChange={({ target }) =>
            onChange({ ...options, encoding: CODE_PAGES.find((name) => name === target.value) })
          }
        />
        {preview?.hasDates && (
          <DateOptions options={options} hasTimes={preview.hasTimes} onChange={onChange} />
        )}
      </SimpleGrid>
      <Checkbox
        label="Restore removed items"
        description="Loads rows that were removed earlier, such as recalled warrants. Use it only if they are in force again."
        checked={options.restoreRemoved ?? false}
        onChange={({ target }) => onChange({ ...options, restoreRemoved: target.checked })}
      />
    </Stack>
  );
}
