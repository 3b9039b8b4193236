import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

export function UserIdInput(props: TextInputProps): ReactNode {
  return (
    <TextInput
      label="User ID"
      autoComplete="username"
      autoCapitalize="none"
      spellCheck={false}
      autoFocus
      {...props}
    />
  );
}
