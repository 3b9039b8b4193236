import { Badge } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { ICON_SIZE } from '../../styles/theme';

interface TagProps {
  icon: LucideIcon;
  color?: 'green' | 'gray' | 'yellow' | 'red';
  children: string;
}

export function Tag({ icon: Icon, color = 'gray', children }: TagProps): ReactNode {
  return (
    <Badge color={color} miw="max-content" leftSection={<Icon size={ICON_SIZE.small} />}>
      {children}
    </Badge>
  );
}
