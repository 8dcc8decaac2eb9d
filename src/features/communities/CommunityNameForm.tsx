import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { hasLengthBetween } from '@/lib/text';

const nameSchema = z.object({
  name: z
    .string()
    .check(
      z.trim(),
      z.refine(hasLengthBetween(2, 100), { error: () => t('communities.nameLength') }),
    ),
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
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name: initialName } });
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
