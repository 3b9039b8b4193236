import { Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function LabeledProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const percent = Math.floor(fraction * 100);
  return (
    <div>
      <Group justify="space-between" mb={6}>
        <Text size="sm" fw={500}>
          {label}
        </Text>
        <Text size="sm" c="dimmed">
          {percent}%
        </Text>
      </Group>
      <Progress
        value={percent}
        color="green.6"
        size="lg"
        radius="xl"
        transitionDuration={400}
        aria-label={label}
      />
    </div>
  );
}
