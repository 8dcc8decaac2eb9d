import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import type { ConversationDetails } from '@/features/conversations/conversationDetails';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSheetAutoFocus } from '@/hooks/useSheetAutoFocus';
import { createTextSchema } from '@/lib/createTextSchema';

import { useRenameGroupMutation } from './groupMutations';

const renameSchema = v.object({
  name: createTextSchema(0, 100, () => t('groups.nameTooLong')),
});

type RenameGroupFormProps = { group: ConversationDetails; onSaved: () => void };

export function RenameGroupForm({ group, onSaved }: RenameGroupFormProps): ReactNode {
  const renameMutation = useRenameGroupMutation(group.id);
  const form = useForm({
    resolver: valibotResolver(renameSchema),
    defaultValues: { name: group.name ?? '' },
  });
  useSheetAutoFocus(form, 'name');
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
