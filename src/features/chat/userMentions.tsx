import type { Account } from '@/account/Account';
import type { UserSummary } from '@/api/generated';
import { UserAvatar } from '@/features/users/UserAvatar';
import { getUserQuery } from '@/features/users/userQueries';

import type { MentionSuggestion } from './ChatScope';

export function createUserSuggestion(user: UserSummary): MentionSuggestion {
  return {
    mention: { kind: 'user', id: user.id },
    label: `@${user.username}`,
    title: user.displayName,
    picture: <UserAvatar user={user} size={28} />,
  };
}

export function getUserMentionLabel(account: Account, userId: string): string {
  const user = account.queryClient.getQueryData(getUserQuery(account, userId).queryKey);
  return `@${user?.username ?? userId}`;
}
