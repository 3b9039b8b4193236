import { Chip, Group, Pagination, Stack, TextInput } from '@mantine/core';
import { useDebouncedCallback, useSetState } from '@mantine/hooks';
import {
  USER_GROUPS,
  USERS_PAGE_SIZE,
  type UserGroup,
  type UsersQuery,
} from '@watchlamp/contract/administration/users';
import { Search, UserRoundSearch } from 'lucide-react';
import type { ReactNode } from 'react';
import { useUsers } from '../../api/users';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryContent } from '../../components/ui/QueryContent';
import { SectionCard } from '../../components/ui/SectionCard';
import { ICON_SIZE } from '../../styles/theme';
import { UserTable } from './UserTable';

const SEARCH_DEBOUNCE_MS = 150;

const GROUP_LABELS: Record<UserGroup, string> = {
  all: 'All',
  administrators: 'Administrators',
  locked: 'Locked',
  noPassword: 'No password',
  disabled: 'Disabled',
};

export function UserList(): ReactNode {
  const [filter, updateFilter] = useSetState<UsersQuery>({ search: '', group: 'all', page: 1 });
  const updateSearch = useDebouncedCallback(
    (search: string) => updateFilter({ search, page: 1 }),
    SEARCH_DEBOUNCE_MS,
  );
  const usersQuery = useUsers(filter);
  const counts = usersQuery.data?.counts;
  const pageCount = Math.max(
    filter.page,
    Math.ceil((counts?.[filter.group] ?? 0) / USERS_PAGE_SIZE),
  );

  return (
    <SectionCard>
      <Stack>
        <Group>
          <TextInput
            type="search"
            aria-label="Find a user"
            placeholder="Name, user ID, unit or email"
            leftSection={<Search size={ICON_SIZE.medium} />}
            flex="1 1 260px"
            onChange={(event) => updateSearch(event.currentTarget.value)}
          />
          <Group gap={6} role="radiogroup" aria-label="Show">
            {USER_GROUPS.map((group) => (
              <Chip
                key={group}
                type="radio"
                name="group"
                checked={filter.group === group}
                onChange={() => updateFilter({ group, page: 1 })}
              >
                {GROUP_LABELS[group]}
                {counts && ` · ${counts[group].toLocaleString('en-US')}`}
              </Chip>
            ))}
          </Group>
        </Group>
        <QueryContent query={usersQuery}>
          {({ users }) =>
            users.length > 0 ? (
              <UserTable users={users} />
            ) : (
              <EmptyState
                icon={UserRoundSearch}
                title="No matching users"
                hint="Check the spelling, or choose All."
              />
            )
          }
        </QueryContent>
        <Pagination
          total={pageCount}
          value={filter.page}
          onChange={(page) => updateFilter({ page })}
          getControlProps={(control) => ({ 'aria-label': `${control} page` })}
          hideWithOnePage
          mx="auto"
        />
      </Stack>
    </SectionCard>
  );
}
