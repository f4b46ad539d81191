import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/api/api-error';
import { getErrorText } from '@/i18n/error-text';
import { useAsyncAction } from './use-async-action';

/** Validates and submits form. A refusal is shown at the field that it names, or as formError. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
) {
  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.details.field : undefined;
      const target = field && field in values ? (field as Path<Values>) : 'root';
      form.setError(target, { message: getErrorText(error) });
    }
  }

  const { runAction, isRunning } = useAsyncAction(form.handleSubmit(submitValues));
  return {
    submitForm: runAction,
    isSubmitting: isRunning,
    formError: form.formState.errors.root?.message,
  };
}

export type FormSubmission = ReturnType<typeof useFormSubmit>;
