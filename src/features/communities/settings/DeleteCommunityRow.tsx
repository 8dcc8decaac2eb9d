import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet, SheetDescription } from '@/components/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSheetAutoFocus } from '@/hooks/useSheetAutoFocus';

import { useDeleteCommunityMutation } from '../communityMutations';

export function DeleteCommunityRow({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <SettingsRow
        icon={TrashIcon}
        title={t('communities.deletion.action')}
        isDestructive
        onPress={sheet.open}
      />
      <Sheet
        title={t('communities.deletion.title', { name: community.name })}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <DeletionForm community={community} />
      </Sheet>
    </>
  );
}

function DeletionForm({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const deleteMutation = useDeleteCommunityMutation(community.id);
  const form = useForm({ defaultValues: { name: '' } });
  useSheetAutoFocus(form, 'name');
  const { submit, isSubmitting, formError } = useFormSubmit(form, deleteMutation.mutateAsync);
  const isNameTyped = useWatch({ control: form.control, name: 'name' }).trim() === community.name;
  return (
    <>
      <SheetDescription>{t('communities.deletion.message')}</SheetDescription>
      <FormTextField
        control={form.control}
        name="name"
        label={t('communities.deletion.label')}
        placeholder={community.name}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <InlineError message={formError} />
      <Button
        label={t('communities.deletion.action')}
        variant="danger"
        isDisabled={!isNameTyped}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
