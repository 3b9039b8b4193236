import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import emblemUrl from '../assets/emblem.svg';

export function Brand({ agencyName = 'Back office' }: { agencyName?: string }): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap" miw={0}>
      <img src={emblemUrl} alt="" width={40} height={40} />
      <Box miw={0}>
        <Text ff="var(--app-brand-font)" fz={22} fw={600} lh={1.15}>
          Watchlamp
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {agencyName}
        </Text>
      </Box>
    </Group>
  );
}
