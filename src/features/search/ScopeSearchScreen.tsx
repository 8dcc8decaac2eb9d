import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useScopeDetails } from '@/features/scopes/useScopeDetails';

import { PeopleMatches } from './PeopleMatches';
import { SearchScreen } from './SearchScreen';

/** Searches one channel or conversation. */
export function ScopeSearchScreen({ scopeId }: { scopeId: string }): ReactNode {
  const { t } = useTranslation();
  const { name, communityId } = useScopeDetails(scopeId);
  const target = { communityId, scopeId };
  return (
    <SearchScreen
      target={target}
      targetName={name}
      introduction={t('search.introduction.scope')}
      renderNameMatches={(text) => <PeopleMatches target={target} text={text} />}
    />
  );
}
