import { Button, Stack, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { newLinkKeySchema } from '@watchlamp/contract/administration/link';
import type { ReactNode } from 'react';
import { useCreateLinkKey } from '../../api/link';
import { CopyTextButton } from '../../components/ui/CopyTextButton';
import { SecretText } from '../../components/ui/SecretText';
import { SubmitForm } from '../../components/ui/SubmitForm';

export function NewKeyForm({ onDone }: { onDone: () => void }): ReactNode {
  const request = useCreateLinkKey();
  const form = useForm({ initialValues: { name: '' }, validate: schemaResolver(newLinkKeySchema) });

  if (request.isSuccess) {
    return (
      <Stack>
        <Text size="sm">
          Copy this key now. It is not shown again, and anyone who has it can change the agency’s
          calls and records.
        </Text>
        <SecretText label="Link key">{request.data.key}</SecretText>
        <CopyTextButton text={request.data.key} label="Copy key" />
        <Button onClick={onDone}>Done</Button>
      </Stack>
    );
  }
  return (
    <SubmitForm
      onSubmit={form.onSubmit((values) => request.mutate(values))}
      request={request}
      submitLabel="Create key"
    >
      <TextInput
        label="Name"
        description="Identifies the system in the audit log, such as “Dispatch”."
        data-autofocus
        {...form.getInputProps('name')}
      />
    </SubmitForm>
  );
}
