import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import type { Community } from '@/api/generated';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSheetAutoFocus } from '@/hooks/useSheetAutoFocus';
import { createTextSchema } from '@/lib/createTextSchema';

import { useSetNicknameMutation } from '../communityMutations';

const nicknameSchema = v.object({
  nickname: createTextSchema(0, 32, () => t('communities.nickname.tooLong')),
});

export function NicknameRow({ community }: { community: Community }): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <SettingsRow
        icon={IdentificationBadgeIcon}
        title={t('communities.nickname.label')}
        value={community.nickname ?? t('communities.nickname.none')}
        onPress={sheet.open}
      />
      <Sheet title={t('communities.nickname.title')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <NicknameForm community={community} onSaved={sheet.close} />
      </Sheet>
    </>
  );
}

type NicknameFormProps = { community: Community; onSaved: () => void };

function NicknameForm({ community, onSaved }: NicknameFormProps): ReactNode {
  const nicknameMutation = useSetNicknameMutation(community.id);
  const form = useForm({
    resolver: valibotResolver(nicknameSchema),
    defaultValues: { nickname: community.nickname ?? '' },
  });
  useSheetAutoFocus(form, 'nickname');
  const { submit, isSubmitting, formError } = useFormSubmit(form, ({ nickname }) =>
    nicknameMutation.mutateAsync(nickname || null, { onSuccess: onSaved }),
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('communities.nickname.label')}
        hint={t('communities.nickname.hint', { name: community.name })}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <InlineError message={formError} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
