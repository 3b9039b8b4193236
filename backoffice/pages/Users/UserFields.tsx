import { Checkbox, Divider, SimpleGrid, Stack, Switch, TextInput } from '@mantine/core';
import { PERMISSIONS, type Permission } from '@watchlamp/contract/users';
import type { ReactNode } from 'react';
import { UnitInput } from './UnitInput';
import { useUserFormContext } from './userForm';

const PERMISSION_LABELS: Record<Permission, string> = {
  viewStateReturn: 'View state returns',
  viewCallerLocation: 'View caller number and location',
  addComment: 'Add comments',
  attach: 'Attach photos and documents',
  clearCall: 'Clear calls',
};

export function UserFields(): ReactNode {
  const form = useUserFormContext();
  return (
    <>
      <TextInput label="Name" autoComplete="off" {...form.getInputProps('displayName')} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <UnitInput />
        <TextInput
          label="Email"
          description="Optional. For password codes."
          type="email"
          autoComplete="off"
          {...form.getInputProps('email')}
        />
      </SimpleGrid>
      <Divider />
      <Switch
        label="Mobile access"
        description="Licensed to sign in to the app"
        {...form.getInputProps('mobileEnabled', { type: 'checkbox' })}
      />
      <Switch
        label="Administrator"
        description="Can sign in to this back office"
        {...form.getInputProps('isAdministrator', { type: 'checkbox' })}
      />
      <Divider />
      <Checkbox.Group label="Permissions in the app" {...form.getInputProps('permissions')}>
        <Stack gap="sm" my="xs">
          {PERMISSIONS.map((permission) => (
            <Checkbox key={permission} value={permission} label={PERMISSION_LABELS[permission]} />
          ))}
        </Stack>
      </Checkbox.Group>
    </>
  );
}
