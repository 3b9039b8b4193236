import { Center, Paper, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { codeFormSchema, formatInGroups, type Enrollment } from '@watchlamp/contract/account';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';
import { CopyTextButton } from '../ui/CopyTextButton';
import { SecretText } from '../ui/SecretText';
import { SubmitForm, type RequestState } from '../ui/SubmitForm';

interface EnrollmentFormProps {
  enrollment: Enrollment;
  request: RequestState;
  onSubmit: (code: string) => void;
}

export function EnrollmentForm({ enrollment, request, onSubmit }: EnrollmentFormProps): ReactNode {
  const form = useForm({ initialValues: { code: '' }, validate: schemaResolver(codeFormSchema) });
  return (
    <SubmitForm
      onSubmit={form.onSubmit(({ code }) => onSubmit(code))}
      request={request}
      submitLabel="Confirm"
    >
      <Text size="sm">
        Scan this with an authenticator app, or enter the key. Then type the code that the app
        shows.
      </Text>
      <Center>
        <Paper bg="white" p="md" lh={0} withBorder>
          <QRCodeSVG value={enrollment.uri} size={164} title="QR code of the setup key" />
        </Paper>
      </Center>
      <SecretText label="Setup key">{formatInGroups(enrollment.secret, ' ')}</SecretText>
      <CopyTextButton text={enrollment.secret} label="Copy key" />
      <TextInput
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getInputProps('code')}
      />
    </SubmitForm>
  );
}
