import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { codeFormSchema } from '@watchlamp/contract/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '../ui/FormField';
import { RequestForm, type RequestState } from './RequestForm';

const FIELD_PROPS_BY_KIND = {
  authenticator: { label: '6-digit code', inputMode: 'numeric', autoComplete: 'one-time-code' },
  recovery: { label: 'Recovery code', autoCapitalize: 'characters', autoComplete: 'off' },
} as const;

interface CodeFormProps {
  kind: keyof typeof FIELD_PROPS_BY_KIND;
  autoFocus?: boolean;
  request: RequestState;
  onSubmit: (code: string) => void;
}

export function CodeForm({ kind, autoFocus, request, onSubmit }: CodeFormProps): ReactNode {
  const form = useForm({
    resolver: standardSchemaResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  return (
    <RequestForm
      form={form}
      request={request}
      submitLabel="Verify"
      onSubmit={({ code }) => onSubmit(code)}
    >
      {(submitForm) => (
        <FormField
          control={form.control}
          name="code"
          autoFocus={autoFocus}
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={submitForm}
          {...FIELD_PROPS_BY_KIND[kind]}
        />
      )}
    </RequestForm>
  );
}
