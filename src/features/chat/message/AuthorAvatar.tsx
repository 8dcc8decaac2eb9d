import type { ReactNode } from 'react';

import { ProfileLink } from '@/features/users/ProfileLink';
import { UserAvatar } from '@/features/users/UserAvatar';
import { useUser } from '@/features/users/userQueries';

export function AuthorAvatar({ userId, size }: { userId: string; size: number }): ReactNode {
  const user = useUser(userId);
  return (
    <ProfileLink userId={userId}>
      <UserAvatar user={user} size={size} />
    </ProfileLink>
  );
}
