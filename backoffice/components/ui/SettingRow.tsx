import { Box, Group, Text, ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { ICON_SIZE } from '../../styles/theme';

interface SettingRowProps {
  icon: LucideIcon;
  color?: string;
  title: string;
  description: ReactNode;
  /** Buttons. They move below the text when the row is narrow. */
  children?: ReactNode;
}

export function SettingRow({
  icon: Icon,
  color,
  title,
  description,
  children,
}: SettingRowProps): ReactNode {
  return (
    <Group wrap="nowrap" align="flex-start" gap="sm">
      <ThemeIcon variant="light" color={color} size={40} radius="50%">
        <Icon size={ICON_SIZE.medium} />
      </ThemeIcon>
      <Group flex={1} gap="xs">
        <Box flex="1 1 200px">
          <Text size="sm" fw={600}>
            {title}
          </Text>
          <Text size="sm" c="dimmed">
            {description}
          </Text>
        </Box>
        {children && <Group gap="xs">{children}</Group>}
      </Group>
    </Group>
  );
}
