import { Box, Group, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface SectionCardProps {
  title?: string;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function SectionCard({ title, description, action, children }: SectionCardProps): ReactNode {
  return (
    <Paper
      component="section"
      aria-label={title}
      radius="lg"
      shadow="sm"
      p={{ base: 'md', sm: 'lg' }}
      withBorder
    >
      {title && (
        <Group justify="space-between" align="flex-start" mb="md">
          <Box flex="1 1 180px">
            <Title order={2} size="h4">
              {title}
            </Title>
            {description && (
              <Text size="sm" c="dimmed">
                {description}
              </Text>
            )}
          </Box>
          {action}
        </Group>
      )}
      {children}
    </Paper>
  );
}
