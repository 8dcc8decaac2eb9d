import { valibotResolver } from '@hookform/resolvers/valibot';
import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useAccount } from '@/account/Account';
import type { CurrentUser, UpdateProfileRequest } from '@/api/generated';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/toast';
import { displayNameSchema } from '@/features/auth/authSchemas';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryContent } from '@/features/connection/QueryContent';
import { cacheCurrentUser, useCurrentUserQuery } from '@/features/users/userQueries';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { createTextSchema } from '@/lib/createTextSchema';
import { countCharacters } from '@/lib/text';

import { AvatarEditor } from './AvatarEditor';
import { EditProfileSkeleton } from './EditProfileSkeleton';

const MAX_ABOUT_LENGTH = 190;

const profileSchema = v.object({
  displayName: displayNameSchema,
  about: createTextSchema(0, MAX_ABOUT_LENGTH, () =>
    translate('profile.aboutTooLong', { maximum: MAX_ABOUT_LENGTH }),
  ),
});

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCurrentUserQuery();
  return (
    <Screen>
      <ScreenHeader title={t('profile.edit')} />
      <ConnectionBanner />
      <QueryContent query={query} skeleton={<EditProfileSkeleton />}>
        {(user) => (
          <ScreenScrollView>
            <AvatarEditor user={user} />
            <ProfileForm user={user} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

function ProfileForm({ user }: { user: CurrentUser }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useForm({
    resolver: valibotResolver(profileSchema),
    mode: 'onChange',
    defaultValues: { displayName: user.displayName, about: user.about },
  });
  const { isDirty } = useFormState({ control: form.control });
  const aboutLength = countCharacters(useWatch({ control: form.control, name: 'about' }));
  useDiscardConfirmation(isDirty);

  async function saveProfile(values: UpdateProfileRequest): Promise<void> {
    cacheCurrentUser(account, (await account.api.updateProfile({ body: values })).data);
    form.reset(values);
    showToast('success', t('profile.saved'));
  }

  const { submit, isSubmitting, formError } = useFormSubmit(form, saveProfile);
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('profile.displayNameHint', { username: user.username })}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('about')}
      />
      <FormTextField
        control={form.control}
        name="about"
        label={t('profile.about')}
        placeholder={t('profile.aboutPlaceholder')}
        hint={t('profile.aboutLength', { length: aboutLength, maximum: MAX_ABOUT_LENGTH })}
        multiline
      />
      <InlineError message={formError} />
      <Button
        label={t('common.save')}
        isDisabled={!isDirty}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
