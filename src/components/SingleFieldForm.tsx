import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSheetAutoFocus } from '@/hooks/useSheetAutoFocus';

import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { InlineError } from './InlineError';
import type { TextFieldProps } from './TextField';

type SingleFieldFormProps = TextFieldProps & {
  schema: v.GenericSchema<string>;
  initialValue: string;
  submitLabel?: string;
  onSubmit: (value: string) => Promise<unknown>;
};

/** The content of a sheet that asks for one line of text. */
export function SingleFieldForm({
  schema,
  initialValue,
  submitLabel,
  onSubmit,
  ...fieldProps
}: SingleFieldFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: valibotResolver(v.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  useSheetAutoFocus(form, 'value');
  const { submit, isSubmitting, formError } = useFormSubmit(form, ({ value }) => onSubmit(value));
  return (
    <>
      <FormTextField
        control={form.control}
        name="value"
        returnKeyType="done"
        onSubmitEditing={submit}
        {...fieldProps}
      />
      <InlineError message={formError} />
      <Button label={submitLabel ?? t('common.save')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
