import { Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** A key or a list of codes in monospace. One click selects all of it. */
export function SecretText({ label, children }: { label: string; children: string }): ReactNode {
  return (
    <Paper role="group" aria-label={label} bg="var(--app-page-background)" p="sm" withBorder>
      <Text
        ff="monospace"
        size="sm"
        ta="center"
        lh={1.8}
        style={{ userSelect: 'all', whiteSpace: 'pre-line', textWrap: 'balance' }}
      >
        {children}
      </Text>
    </Paper>
  );
}
