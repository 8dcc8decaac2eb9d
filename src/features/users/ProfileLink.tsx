import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/metrics';

import { useOpenProfile } from './profileTarget';
import { useUser } from './userQueries';

type ProfileLinkProps = { userId: string; children: ReactNode };

/** Makes an avatar or a name open the user's profile. */
export function ProfileLink({ userId, children }: ProfileLinkProps): ReactNode {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const name = useUser(userId)?.displayName ?? t('common.unknownUser');
  return (
    <Touchable
      aria-label={t('profile.view', { name })}
      hitSlop={spacing.sm}
      onPress={() => openProfile(userId)}
    >
      {children}
    </Touchable>
  );
}
