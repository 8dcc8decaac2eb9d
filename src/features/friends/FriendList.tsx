import { partition } from 'es-toolkit/array';
import { ChatTeardropIcon } from 'phosphor-react-native/src/icons/ChatTeardrop';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Friendship } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { SectionedList } from '@/components/SectionedList';
import { useOpenDmMutation } from '@/features/conversations/useOpenDmMutation';
import { useOnlineUserIds } from '@/features/sync/syncQueries';
import { UserRow } from '@/features/users/UserRow';

import { useRemoveFriend } from './friendMutations';
import { NoFriendsState } from './NoFriendsState';

export function FriendList({ friendships }: { friendships: Friendship[] }): ReactNode {
  const { t } = useTranslation();
  const onlineIds = useOnlineUserIds();
  if (friendships.length === 0) return <NoFriendsState />;
  const [online, offline] = partition(friendships, (item) => onlineIds.includes(item.otherUser.id));
  return (
    <SectionedList
      sections={[
        { title: t('friends.onlineSection', { count: online.length }), items: online },
        { title: t('friends.offlineSection', { count: offline.length }), items: offline },
      ]}
      getItemKey={(friendship) => friendship.id}
      renderItem={(friendship) => <FriendRow friendship={friendship} />}
    />
  );
}

function FriendRow({ friendship }: { friendship: Friendship }): ReactNode {
  const { t } = useTranslation();
  const openDmMutation = useOpenDmMutation();
  const removeFriend = useRemoveFriend();
  const { id: userId, displayName: name } = friendship.otherUser;

  return (
    <UserRow
      user={friendship.otherUser}
      actions={
        <>
          <IconButton
            icon={UserMinusIcon}
            label={t('friends.remove', { name })}
            variant="subtle"
            color="textMuted"
            onPress={() => removeFriend(friendship)}
          />
          <IconButton
            icon={ChatTeardropIcon}
            label={t('friends.message', { name })}
            variant="soft"
            onPress={() => openDmMutation.mutate(userId)}
          />
        </>
      }
    />
  );
}
