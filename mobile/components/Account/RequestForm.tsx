import { useEffect, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { getErrorCode } from '@/models/apiError';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const FIELD_BY_ERROR_CODE: Record<string, string> = {
  wrong_password: 'currentPassword',
  weak_password: 'newPassword',
  invalid_code: 'code',
};

export interface RequestState {
  isPending: boolean;
  error: Error | null;
}

interface RequestFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  request: RequestState;
  submitLabel: string;
  onSubmit: (values: Values) => void;
  /** Receives the submit function, for the last field's return key. */
  children: (submitForm: () => void) => ReactNode;
}

/** Shows the server's refusal beside the field that caused it, or else above the submit button. */
export function RequestForm<Values extends FieldValues>(
  props: RequestFormProps<Values>,
): ReactNode {
  const { form, request, submitLabel, onSubmit, children } = props;
  const { error, isPending } = request;
  const { setError, handleSubmit } = form;
  const refusedField = FIELD_BY_ERROR_CODE[getErrorCode(error) ?? ''] as Path<Values> | undefined;

  useEffect(() => {
    if (refusedField) setError(refusedField, { message: error?.message }, { shouldFocus: true });
  }, [error, refusedField, setError]);

  function submitForm(): void {
    // A code is accepted once, so a second submission would count as a failed attempt.
    if (!isPending) void handleSubmit((values) => onSubmit(values))();
  }

  return (
    <FormProvider {...form}>
      {children(submitForm)}
      {error && !refusedField && <Notice tone="red" message={error.message} />}
      <Button label={submitLabel} isBusy={isPending} onPress={submitForm} />
    </FormProvider>
  );
}
