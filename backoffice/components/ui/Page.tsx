import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import classes from './Page.module.css';

interface PageProps {
  title: string;
  subtitle: string;
  /** The page's main action, usually a `<Button variant="white">`. */
  action?: ReactNode;
  /** Cards. The first overlaps the header. */
  children: ReactNode;
}

export function Page({ title, subtitle, action, children }: PageProps): ReactNode {
  useDocumentTitle(`${title} · Watchlamp`);
  return (
    <>
      <div className={classes.header}>
        <Group className={classes.column} justify="space-between">
          <div>
            <Title order={1} fz={26}>
              {title}
            </Title>
            <Text size="sm">{subtitle}</Text>
          </div>
          {action}
        </Group>
      </div>
      <Stack className={classes.content}>{children}</Stack>
    </>
  );
}
