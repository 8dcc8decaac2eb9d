import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from './userQueries';

/** A user's display name as bare text, for use inside `Text`. */
export function UserName({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const user = useUser(userId);
  if (user === null) return t('common.unknownUser');
  return user?.displayName ?? '…';
}
