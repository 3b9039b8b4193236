import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

export function TemporaryPasswordInput(props: PasswordInputProps): ReactNode {
  return (
    <PasswordInput
      label="Temporary password"
      description="Give it to the user in person. They must change it at first use."
      autoComplete="new-password"
      {...props}
    />
  );
}
