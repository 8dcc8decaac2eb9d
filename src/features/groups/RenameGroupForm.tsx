import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import type { ConversationDetails } from '@/features/conversations/conversationDetails';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { hasLengthBetween } from '@/lib/text';

import { useRenameGroupMutation } from './groupMutations';

const renameSchema = z.object({
  name: z
    .string()
    .check(z.trim(), z.refine(hasLengthBetween(0, 100), { error: () => t('groups.nameTooLong') })),
});

type RenameGroupFormProps = { group: ConversationDetails; onSaved: () => void };

export function RenameGroupForm({ group, onSaved }: RenameGroupFormProps): ReactNode {
  const renameMutation = useRenameGroupMutation(group.id);
  const form = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: group.name ?? '' },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, (values) =>
    renameMutation.mutateAsync(values, { onSuccess: onSaved }),
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('groups.nameLabel')}
        hint={t('groups.nameHint')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <InlineError message={formError} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
