import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import type { UserSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { SectionedList } from '@/components/SectionedList';
import { StateView } from '@/components/StateView';
import { QueryContent } from '@/features/connection/QueryContent';
import { compareUserNames } from '@/features/users/compareUserNames';
import { ROW_BUTTON_STYLE, UserRow } from '@/features/users/UserRow';

import {
  confirmBlockChange,
  getBlockQueue,
  useBlockedUsers,
  useConfirmedBlocksQuery,
} from './blocks';

export function BlockedUserList(): ReactNode {
  const { t } = useTranslation();
  const query = useConfirmedBlocksQuery();
  const users = [...useBlockedUsers()].sort(compareUserNames);
  return (
    <QueryContent query={query}>
      {() =>
        users.length === 0 ? (
          <StateView
            icon={ProhibitIcon}
            title={t('privacy.noBlockedTitle')}
            description={t('privacy.noBlockedDescription')}
          />
        ) : (
          <SectionedList
            sections={[
              { title: t('privacy.blockedSection', { count: users.length }), items: users },
            ]}
            getItemKey={(user) => user.id}
            renderItem={(user) => <BlockedUserRow user={user} />}
          />
        )
      }
    </QueryContent>
  );
}

function BlockedUserRow({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isPending = useStore(getBlockQueue(account).store, ({ writes }) =>
    writes.some(({ payload }) => payload.user.id === user.id),
  );
  return (
    <UserRow
      user={user}
      detail={isPending ? t('privacy.pending') : undefined}
      actions={
        <Button
          label={t('privacy.unblock')}
          accessibilityLabel={t('privacy.unblockUser', { name: user.displayName })}
          variant="neutral"
          isCompact
          style={ROW_BUTTON_STYLE}
          onPress={() => confirmBlockChange(account, { type: 'unblock', user })}
        />
      }
    />
  );
}
