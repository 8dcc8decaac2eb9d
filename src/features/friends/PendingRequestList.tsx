import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Friendship } from '@/api/generated';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SectionedList } from '@/components/SectionedList';
import { StateView } from '@/components/StateView';
import { useProfileQuery } from '@/features/users/profileQueries';
import { ROW_BUTTON_STYLE, UserRow } from '@/features/users/UserRow';
import { formatTimeAgo } from '@/i18n/formatters';

import { AddFriendButton } from './AddFriendButton';
import { useAcceptFriendRequestMutation, useDeleteFriendshipMutation } from './friendMutations';

type PendingRequestListProps = { received: Friendship[]; sent: Friendship[] };

export function PendingRequestList({ received, sent }: PendingRequestListProps): ReactNode {
  const { t } = useTranslation();
  if (received.length + sent.length === 0) {
    return (
      <StateView
        icon={TrayIcon}
        title={t('friends.noPendingTitle')}
        description={t('friends.noPendingDescription')}
      >
        <AddFriendButton />
      </StateView>
    );
  }
  return (
    <SectionedList
      sections={[
        { title: t('friends.receivedSection', { count: received.length }), items: received },
        { title: t('friends.sentSection', { count: sent.length }), items: sent },
      ]}
      getItemKey={(request) => request.id}
      renderItem={(request) => <PendingRequestRow request={request} />}
    />
  );
}

function PendingRequestRow({ request }: { request: Friendship }): ReactNode {
  const { t } = useTranslation();
  const acceptMutation = useAcceptFriendRequestMutation();
  const deleteMutation = useDeleteFriendshipMutation();
  const mutualCommunitiesText = useMutualCommunitiesText(request.otherUser.id);
  const name = request.otherUser.displayName;
  const isReceived = request.requesterId === request.otherUser.id;
  return (
    <UserRow
      user={request.otherUser}
      detail={(isReceived && mutualCommunitiesText) || formatTimeAgo(request.createdAt)}
      actions={
        isReceived ? (
          <>
            <IconButton
              icon={XIcon}
              label={t('friends.decline', { name })}
              variant="subtle"
              color="textMuted"
              onPress={() => deleteMutation.mutate(request)}
            />
            <IconButton
              icon={CheckIcon}
              label={t('friends.accept', { name })}
              variant="primary"
              onPress={() => acceptMutation.mutate(request)}
            />
          </>
        ) : (
          <Button
            label={t('common.cancel')}
            accessibilityLabel={t('friends.cancelRequest', { name })}
            variant="neutral"
            isCompact
            style={ROW_BUTTON_STYLE}
            onPress={() => deleteMutation.mutate(request)}
          />
        )
      }
    />
  );
}

/** The name of the only mutual community, or the number of several. */
function useMutualCommunitiesText(userId: string): string | undefined {
  const { t } = useTranslation();
  const communities = useProfileQuery(userId).data?.details?.mutualCommunities ?? [];
  const count = communities.length;
  return count > 1 ? t('profile.mutualCommunityCount', { count }) : communities[0]?.name;
}
