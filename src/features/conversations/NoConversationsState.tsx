import { router } from 'expo-router';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { StateView } from '@/components/StateView';
import { CreateCommunityButton } from '@/features/communities/CreateCommunityButton';
import { AddFriendButton } from '@/features/friends/AddFriendButton';
import { useFriendshipsQuery } from '@/features/friends/friendQueries';

import { ChatIllustration } from './ChatIllustration';

export function NoConversationsState(): ReactNode {
  const { t } = useTranslation();
  const hasFriends = Boolean(useFriendshipsQuery().data?.accepted.length);
  return (
    <StateView
      illustration={<ChatIllustration />}
      title={t(hasFriends ? 'conversations.emptyWithFriendsTitle' : 'conversations.emptyTitle')}
      description={t('conversations.emptyDescription')}
    >
      {hasFriends ? (
        <Button
          label={t('conversations.messageAFriend')}
          icon={NotePencilIcon}
          onPress={() => router.push('/conversations/new')}
        />
      ) : (
        <AddFriendButton />
      )}
      <CreateCommunityButton />
    </StateView>
  );
}
