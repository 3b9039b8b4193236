import { TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { lookupLabelSchema, type LookupKey } from '@watchlamp/contract/administration/agency';
import { idSchema } from '@watchlamp/contract/primitives';
import type { ReactNode } from 'react';
import { useSaveLookup } from '../../api/agency';
import { SubmitForm } from '../../components/ui/SubmitForm';
import { LOOKUP_LISTS, type LookupItem } from './lookupLists';

interface LookupFormProps {
  list: LookupKey['list'];
  /** The item to rename. Omitted to add one. */
  item?: LookupItem;
  existingIds: string[];
  onSaved: () => void;
}

export function LookupForm({ list, item, existingIds, onSaved }: LookupFormProps): ReactNode {
  const request = useSaveLookup();
  const schema = lookupLabelSchema.extend({
    id: idSchema.refine((id) => id === item?.id || !existingIds.includes(id), 'Already in use'),
  });
  const form = useForm({
    initialValues: item ?? { id: '', label: '' },
    validate: schemaResolver(schema),
  });
  const submitForm = form.onSubmit((values) =>
    request.mutate({ list, ...values }, { onSuccess: onSaved }),
  );

  return (
    <SubmitForm onSubmit={submitForm} request={request} submitLabel="Save">
      {!item && (
        <TextInput
          label={LOOKUP_LISTS[list].idLabel}
          description="Exactly as in dispatch."
          data-autofocus
          {...form.getInputProps('id')}
        />
      )}
      <TextInput label="Name" data-autofocus {...form.getInputProps('label')} />
    </SubmitForm>
  );
}
