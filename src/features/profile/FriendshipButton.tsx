import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/toast';
import {
  useAcceptFriendRequestMutation,
  useDeleteFriendshipMutation,
  useRemoveFriend,
  useSendFriendRequestMutation,
} from '@/features/friends/friendMutations';
import { useFriendshipsQuery } from '@/features/friends/friendQueries';

/** Offers the next step in the friendship with `user`: add, accept, cancel or remove. */
export function FriendshipButton({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const groups = useFriendshipsQuery().data;
  const sendMutation = useSendFriendRequestMutation();
  const acceptMutation = useAcceptFriendRequestMutation();
  const deleteMutation = useDeleteFriendshipMutation();
  const removeFriend = useRemoveFriend();
  if (!groups) return null;

  const friendship = Object.values(groups)
    .flat()
    .find(({ otherUser }) => otherUser.id === user.id);
  if (!friendship) {
    return (
      <Button
        label={t('friends.addFriend')}
        icon={UserPlusIcon}
        variant="soft"
        isCompact
        isLoading={sendMutation.isPending}
        onPress={() => sendMutation.mutate(user.username, { onError: showErrorToast })}
      />
    );
  }
  if (friendship.status === 'accepted') {
    return (
      <Button
        label={t('profile.removeFriend')}
        icon={UserMinusIcon}
        variant="subtle"
        isCompact
        onPress={() => removeFriend(friendship)}
      />
    );
  }
  return friendship.requesterId === user.id ? (
    <Button
      label={t('profile.acceptRequest')}
      icon={CheckIcon}
      variant="soft"
      isCompact
      onPress={() => acceptMutation.mutate(friendship)}
    />
  ) : (
    <Button
      label={t('profile.cancelRequest')}
      icon={XIcon}
      variant="subtle"
      isCompact
      onPress={() => deleteMutation.mutate(friendship)}
    />
  );
}
