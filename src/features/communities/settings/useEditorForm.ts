import { type FieldValues, type Resolver, useForm, type UseFormReturn } from 'react-hook-form';

/** The form of an `EditorScreen`. Fields that the user has not edited follow changes to `values`. */
export function useEditorForm<Values extends FieldValues>(
  resolver: Resolver<Values>,
  values: Values,
): UseFormReturn<Values> {
  return useForm({
    resolver,
    values,
    // A save changes `values` too, and that reset can come just after the submission has ended.
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepIsSubmitSuccessful: true },
  });
}
