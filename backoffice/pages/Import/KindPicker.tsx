import { Radio, SimpleGrid, Text, ThemeIcon } from '@mantine/core';
import { UPLOAD_KINDS, uploadKindSchema, type UploadKind } from '@watchlamp/contract/import';
import type { ReactNode } from 'react';
import { ICON_SIZE } from '../../styles/theme';
import classes from './Import.module.css';
import { KIND_LABELS } from './importLabels';

interface KindPickerProps {
  value: UploadKind | null;
  error: string | undefined;
  onChange: (kind: UploadKind) => void;
}

export function KindPicker({ value, error, onChange }: KindPickerProps): ReactNode {
  return (
    <Radio.Group
      label="What does the file hold?"
      value={value}
      error={error}
      onChange={(kind) => onChange(uploadKindSchema.parse(kind))}
    >
      <SimpleGrid cols={{ base: 2, md: 3, lg: 4 }} spacing="xs" my={6}>
        {UPLOAD_KINDS.map((kind) => {
          const { label, hint, icon: Icon } = KIND_LABELS[kind];
          return (
            <Radio.Card key={kind} value={kind} className={classes.kindCard}>
              <ThemeIcon
                variant={kind === value ? 'filled' : 'light'}
                size={38}
                radius="50%"
                visibleFrom="xs"
              >
                <Icon size={ICON_SIZE.medium} />
              </ThemeIcon>
              <div>
                <Text size="sm" fw={600}>
                  {label}
                </Text>
                <Text size="xs" c="dimmed">
                  {hint}
                </Text>
              </div>
            </Radio.Card>
          );
        })}
      </SimpleGrid>
    </Radio.Group>
  );
}
