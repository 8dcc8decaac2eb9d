import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { getConversationTitle } from '@/features/conversations/conversationDetails';
import { useConversationListQuery } from '@/features/conversations/conversationQueries';
import { ConversationRow } from '@/features/conversations/ConversationRow';
import { useOpenDmMutation } from '@/features/conversations/useOpenDmMutation';
import { matchesQuery } from '@/lib/text';

import { NameMatchSection } from './NameMatchSection';
import { PeopleMatches } from './PeopleMatches';
import type { SearchTarget } from './searchQueries';
import { SearchScreen } from './SearchScreen';

const ALL_CONVERSATIONS: SearchTarget = {};

/** Searches all of the user's DMs and groups. */
export function ConversationSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { mutate: openDm } = useOpenDmMutation();
  const { data: conversations = [] } = useConversationListQuery();
  const groups = conversations.filter(({ kind }) => kind === 'group');
  return (
    <SearchScreen
      target={ALL_CONVERSATIONS}
      targetName={t('search.directMessages')}
      introduction={t('search.introduction.conversations')}
      renderNameMatches={(text) => (
        <>
          <PeopleMatches target={ALL_CONVERSATIONS} text={text} onSelect={openDm} />
          <NameMatchSection
            title={t('search.sections.groups')}
            items={groups.filter((group) =>
              matchesQuery(getConversationTitle(group, userId), text),
            )}
            renderItem={(group) => <ConversationRow conversation={group} />}
          />
        </>
      )}
    />
  );
}
