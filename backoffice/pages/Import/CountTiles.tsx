import { Group, SimpleGrid, Text } from '@mantine/core';
import type { ImportCounts } from '@watchlamp/contract/import';
import { CircleAlert, Equal, Pencil, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { ICON_SIZE } from '../../styles/theme';
import classes from './Import.module.css';
import { formatCount } from './importLabels';

const TILES = [
  { name: 'added', label: 'Added', dryRunLabel: 'To add', icon: Plus },
  { name: 'changed', label: 'Changed', dryRunLabel: 'To change', icon: Pencil },
  { name: 'unchanged', label: 'Unchanged', dryRunLabel: 'Unchanged', icon: Equal },
  { name: 'refused', label: 'Refused', dryRunLabel: 'Refused', icon: CircleAlert },
] as const;

export function CountTiles({
  counts,
  isDryRun,
}: {
  counts: ImportCounts;
  isDryRun: boolean;
}): ReactNode {
  return (
    <SimpleGrid component="dl" cols={{ base: 2, md: 4 }} spacing="xs" m={0}>
      {TILES.map(({ name, label, dryRunLabel, icon: Icon }) => (
        <div
          key={name}
          className={classes.countTile}
          data-failure={name === 'refused' && counts.refused > 0}
        >
          <Group component="dt" gap={6} fz="sm">
            <Icon size={ICON_SIZE.small} />
            {isDryRun ? dryRunLabel : label}
          </Group>
          <Text component="dd" fz={{ base: 20, xs: 28 }} fw={600}>
            {formatCount(counts[name])}
          </Text>
        </div>
      ))}
    </SimpleGrid>
  );
}
