import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { showToast } from '@/components/toast';
import { usernameSchema } from '@/features/auth/authSchemas';
import { USERNAME_INPUT_PROPS } from '@/features/auth/inputProps';
import { useCurrentUserQuery } from '@/features/users/userQueries';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSheetAutoFocus } from '@/hooks/useSheetAutoFocus';

import { useSendFriendRequestMutation } from './friendMutations';

const friendRequestSchema = v.object({ username: usernameSchema });

export function AddFriendSheet({ isOpen, onClose }: SheetControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('friends.addAFriend')} isOpen={isOpen} onClose={onClose}>
      <AddFriendForm onSent={onClose} />
    </Sheet>
  );
}

function AddFriendForm({ onSent }: { onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const currentUser = useCurrentUserQuery().data;
  const sendRequestMutation = useSendFriendRequestMutation();
  const form = useForm({
    resolver: valibotResolver(friendRequestSchema),
    defaultValues: { username: '' },
  });
  useSheetAutoFocus(form, 'username');

  async function sendRequest({ username }: { username: string }): Promise<void> {
    const { status, otherUser } = await sendRequestMutation.mutateAsync(username);
    const messageKey = status === 'accepted' ? 'friends.nowFriends' : 'friends.requestSent';
    showToast('success', t(messageKey, { name: otherUser.displayName }));
    onSent();
  }

  const { submit, isSubmitting, formError } = useFormSubmit(form, sendRequest, {
    username_not_found: 'username',
    self_friend_request: 'username',
    already_friends: 'username',
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="username"
        label={t('auth.username')}
        hint={currentUser && t('friends.addHint', { username: currentUser.username })}
        {...USERNAME_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <InlineError message={formError} />
      <Button label={t('friends.sendRequest')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
