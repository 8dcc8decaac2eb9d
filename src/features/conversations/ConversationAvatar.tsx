import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/account/Account';
import { useIsOnline } from '@/features/sync/syncQueries';
import { UserAvatar } from '@/features/users/UserAvatar';
import { radius } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { type ConversationDetails, listOtherMembers } from './conversationDetails';

type ConversationAvatarProps = { conversation: ConversationDetails; size: number };

/** The partner's avatar for a DM, or two overlapping avatars for a group. */
export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { userId } = useAccount();
  const currentUser = conversation.members.find(({ id }) => id === userId);
  const [first = currentUser, second = currentUser] = listOtherMembers(conversation, userId);
  const isOnline = useIsOnline(first?.id ?? userId);
  if (conversation.kind === 'dm' || first === second) {
    return <UserAvatar user={first} size={size} isOnline={isOnline} />;
  }
  const memberSize = Math.round(size * 0.66);
  return (
    <View style={{ width: size, height: size }}>
      <UserAvatar user={first} size={memberSize} />
      <View style={styles.front}>
        <UserAvatar user={second} size={memberSize} />
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  front: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderRadius: radius.full,
    boxShadow: `0 0 0 2px ${colors.surfaceBase}`,
  },
}));
