import { createFormContext } from '@mantine/form';
import type { UserSettings } from '@watchlamp/contract/administration/users';

/** Text inputs hold '' where the API has null. `id` and `temporaryPassword` apply to a new user. */
export interface UserFormValues extends UserSettings {
  email: string;
  unitId: string;
  id?: string;
  temporaryPassword?: string;
}

export const [UserFormProvider, useUserFormContext, useUserForm] =
  createFormContext<UserFormValues>();

export function convertToSettings(values: UserFormValues): UserSettings {
  const { displayName, permissions, mobileEnabled, isAdministrator } = values;
  const email = values.email.trim() || null;
  const unitId = values.unitId.trim() || null;
  return { displayName, email, unitId, permissions, mobileEnabled, isAdministrator };
}
