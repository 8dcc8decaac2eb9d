import { useQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import type { GroupSystemEvent } from '@/api/generated';
import { getUserQuery } from '@/features/users/userQueries';
import { formatList } from '@/i18n/formatters';

type GroupEventTextProps = { actorId: string; event: GroupSystemEvent };

/** The sentence for a group's system message, for use inside `Text`. */
export function GroupEventText({ actorId, event }: GroupEventTextProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [actor, ...names] = useQueries({
    queries: [actorId, ...event.userIds].map((userId) => getUserQuery(account, userId)),
    combine: (results) => results.map(({ data }) => data?.displayName ?? '…'),
  });
  const { type, groupName } = event;
  const eventKey = type === 'group_renamed' && groupName === null ? 'name_removed' : type;
  return t(`groups.events.${eventKey}`, { actor, names: formatList(names), groupName });
}
