import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { ICON_SIZE } from '../../styles/theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  color?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  color,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" ta="center" gap={4} py="xl">
      <ThemeIcon variant="light" color={color} size={60} radius="50%" mb="xs">
        <Icon size={ICON_SIZE.large} />
      </ThemeIcon>
      <Text fw={600}>{title}</Text>
      <Text size="sm" c="dimmed" maw={420} mb="xs">
        {hint}
      </Text>
      {children}
    </Stack>
  );
}
