import { Autocomplete } from '@mantine/core';
import type { ReactNode } from 'react';
import { useUnitIds } from '../../api/units';
import { useUserFormContext } from './userForm';

const MAX_SUGGESTION_COUNT = 6;

export function UnitInput(): ReactNode {
  const form = useUserFormContext();
  const unitIds = useUnitIds().data;
  const unitId = form.values.unitId.trim();
  const isUnknown = unitId !== '' && unitIds?.includes(unitId) === false;
  return (
    <Autocomplete
      label="Unit"
      description={
        isUnknown
          ? 'Dispatch has not sent this unit. Check the spelling and capitals.'
          : 'Optional. Exactly as in dispatch.'
      }
      data={unitIds}
      limit={MAX_SUGGESTION_COUNT}
      {...form.getInputProps('unitId')}
    />
  );
}
