import { Autocomplete, Button, Group, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDebouncedValue } from '@mantine/hooks';
import type { AuditFilter } from '@watchlamp/contract/administration/audit';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAuditActions } from '../../api/audit';
import { useUsers } from '../../api/users';
import { ICON_SIZE } from '../../styles/theme';
import { getActionLabel } from './actionLabels';

const EMPTY_FILTER = { record: '', user: '', action: '', from: '', to: '' };
const SUGGESTION_DEBOUNCE_MS = 150;

interface AuditFilterFormProps {
  filter: AuditFilter;
  onSubmit: (values: Required<AuditFilter>) => void;
}

export function AuditFilterForm({ filter, onSubmit }: AuditFilterFormProps): ReactNode {
  const form = useForm({
    initialValues: { ...EMPTY_FILTER, ...filter },
    validate: { to: (to, { from }) => (to !== '' && to <= from ? 'Must be after From' : null) },
  });
  const [search] = useDebouncedValue(form.values.user, SUGGESTION_DEBOUNCE_MS);
  const users = useUsers({ search }).data?.users ?? [];
  const nameByUserId = new Map(users.map(({ id, displayName }) => [id, displayName]));
  const actionOptions = (useAuditActions().data ?? [])
    .map((action) => ({ value: action, label: getActionLabel(action) }))
    .sort((left, right) => left.label.localeCompare(right.label));

  function clearFilter(): void {
    form.setValues(EMPTY_FILTER);
    onSubmit(EMPTY_FILTER);
  }

  return (
    <form role="search" onSubmit={form.onSubmit(onSubmit)}>
      <SimpleGrid cols={{ base: 1, xs: 2, sm: 3 }}>
        <TextInput
          label="Record"
          placeholder="Name, plate, number or ID"
          autoComplete="off"
          {...form.getInputProps('record')}
        />
        <Autocomplete
          label="User ID"
          placeholder="Anyone"
          data={[...nameByUserId.keys()]}
          // The server has already filtered the options, by name as well as by ID.
          filter={({ options }) => options}
          renderOption={({ option }) => `${nameByUserId.get(option.value)} (${option.value})`}
          {...form.getInputProps('user')}
        />
        <NativeSelect
          label="Action"
          data={[{ value: '', label: 'Any action' }, ...actionOptions]}
          {...form.getInputProps('action')}
        />
        <TextInput label="From" type="datetime-local" {...form.getInputProps('from')} />
        <TextInput label="Before" type="datetime-local" {...form.getInputProps('to')} />
        <Group align="flex-end" gap="xs">
          <Button type="submit" flex={1} leftSection={<Search size={ICON_SIZE.medium} />}>
            Search
          </Button>
          <Button variant="default" onClick={clearFilter}>
            Clear
          </Button>
        </Group>
      </SimpleGrid>
    </form>
  );
}
