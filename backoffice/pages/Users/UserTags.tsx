import { Group, Text } from '@mantine/core';
import type { ManagedUser } from '@watchlamp/contract/administration/users';
import {
  Ban,
  Hourglass,
  KeyRound,
  Lock,
  ShieldCheck,
  Smartphone,
  TriangleAlert,
  UserCog,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useUnitIds } from '../../api/units';
import { Tag } from '../../components/ui/Tag';

/** Flags a unit that dispatch has not sent, because a mistyped one never gets an assignment. */
export function UnitLabel({ unitId }: { unitId: string }): ReactNode {
  const unitIds = useUnitIds().data;
  return (
    <Group gap={6}>
      <Text size="sm">{unitId}</Text>
      {unitIds?.includes(unitId) === false && (
        <Tag icon={TriangleAlert} color="yellow">
          Unknown unit
        </Tag>
      )}
    </Group>
  );
}

export function AccessTags({ user }: { user: ManagedUser }): ReactNode {
  return (
    <>
      {user.mobileEnabled && <Tag icon={Smartphone}>App</Tag>}
      {user.isAdministrator && (
        <Tag icon={UserCog} color="green">
          Administrator
        </Tag>
      )}
      {!user.mobileEnabled && !user.isAdministrator && <Tag icon={Ban}>No access</Tag>}
    </>
  );
}

/** Shows the one fact that most affects whether the user can sign in. */
export function SignInTag({ user }: { user: ManagedUser }): ReactNode {
  if (user.disabledAt) return <Tag icon={Ban}>Disabled</Tag>;
  if (user.lockedAt)
    return (
      <Tag icon={Lock} color="red">
        Locked
      </Tag>
    );
  if (!user.hasPassword)
    return (
      <Tag icon={Hourglass} color="yellow">
        No password yet
      </Tag>
    );
  if (user.mustChangePassword)
    return (
      <Tag icon={Hourglass} color="yellow">
        Temporary password
      </Tag>
    );
  if (user.hasSecondFactor)
    return (
      <Tag icon={ShieldCheck} color="green">
        Second factor
      </Tag>
    );
  return <Tag icon={KeyRound}>Password only</Tag>;
}
