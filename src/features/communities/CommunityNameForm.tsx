import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSheetAutoFocus } from '@/hooks/useSheetAutoFocus';
import { createTextSchema } from '@/lib/createTextSchema';

const nameSchema = v.object({
  name: createTextSchema(2, 100, () => t('communities.nameLength')),
});

type CommunityNameFormProps = {
  initialName?: string;
  hint?: string;
  submitLabel: string;
  onSubmit: (values: { name: string }) => Promise<unknown>;
};

export function CommunityNameForm({
  initialName = '',
  hint,
  submitLabel,
  onSubmit,
}: CommunityNameFormProps): ReactNode {
  const form = useForm({
    resolver: valibotResolver(nameSchema),
    defaultValues: { name: initialName },
  });
  useSheetAutoFocus(form, 'name');
  const { submit, isSubmitting, formError } = useFormSubmit(form, onSubmit);
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('communities.nameLabel')}
        placeholder={t('communities.namePlaceholder')}
        hint={hint}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <InlineError message={formError} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
