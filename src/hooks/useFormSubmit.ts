import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import { type ApiErrorCode, getErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/getErrorMessage';

type FormSubmit = {
  submit: () => void;
  isSubmitting: boolean;
  /** The text of a failure that belongs to no field. */
  formError: string | undefined;
};

/** Validates and submits `form`, once at a time, and shows a failure beside its field. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
  fieldsByErrorCode?: Partial<Record<ApiErrorCode, FieldPath<Values>>>,
): FormSubmit {
  const { isSubmitting, errors } = useFormState({ control: form.control });

  function showError(error: unknown): void {
    const field = fieldsByErrorCode?.[getErrorCode(error)] ?? 'root';
    form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  function submit(): void {
    if (!isSubmitting) void form.handleSubmit((values) => onSubmit(values).catch(showError))();
  }

  return { submit, isSubmitting, formError: errors.root?.message };
}
