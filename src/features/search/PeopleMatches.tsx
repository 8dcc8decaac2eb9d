import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { useOpenProfile } from '@/features/users/profileTarget';
import { UserRow } from '@/features/users/UserRow';

import { NameMatchSection } from './NameMatchSection';
import type { SearchTarget } from './searchQueries';
import { usePeopleSearchQuery } from './usePeopleSearchQuery';

type PeopleMatchesProps = {
  target: SearchTarget;
  text: string;
  /** Without it, a row opens the person's profile. */
  onSelect?: (userId: string) => void;
};

export function PeopleMatches({ target, text, onSelect }: PeopleMatchesProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const openProfile = useOpenProfile();
  const { data: users = [] } = usePeopleSearchQuery(target, text);
  const selectUser = onSelect ?? ((id: string) => openProfile(id, target.communityId));
  return (
    <NameMatchSection
      title={t('search.sections.people')}
      items={users.filter(({ id }) => id !== userId)}
      renderItem={(user) => <UserRow user={user} onPress={() => selectUser(user.id)} />}
    />
  );
}
