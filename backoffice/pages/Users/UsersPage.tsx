import { Button } from '@mantine/core';
import { UserPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useSearchParams } from 'react-router';
import { Page } from '../../components/ui/Page';
import { SideDrawer } from '../../components/ui/SideDrawer';
import { ICON_SIZE } from '../../styles/theme';
import { AddUserForm } from './AddUserForm';
import { UserDrawer } from './UserDrawer';
import { UserList } from './UserList';

/** The open drawer is in the URL, so the Back button closes it and a user can be linked to. */
export function UsersPage(): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  const openUserId = searchParams.get('user');
  const closeDrawer = (): void => setSearchParams({});

  return (
    <Page
      title="Users"
      subtitle="Who can sign in, and what they may do"
      action={
        <Button
          component={Link}
          to="?add"
          variant="white"
          leftSection={<UserPlus size={ICON_SIZE.medium} />}
        >
          Add user
        </Button>
      }
    >
      <UserList />
      {searchParams.has('add') && (
        <SideDrawer onClose={closeDrawer} title="Add user">
          <AddUserForm onAdded={closeDrawer} />
        </SideDrawer>
      )}
      {openUserId && <UserDrawer key={openUserId} userId={openUserId} onClose={closeDrawer} />}
    </Page>
  );
}
