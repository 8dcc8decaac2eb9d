import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { useDisclosure } from '@/hooks/useDisclosure';

import { InviteSheet } from './InviteSheet';

type InviteButtonProps = { community: Community; isHeaderAction?: boolean };

/** Renders nothing without `create_invite`. */
export function InviteButton({ community, isHeaderAction = false }: InviteButtonProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  if (!community.permissions.includes('create_invite')) return null;
  return (
    <>
      <IconButton
        icon={UserPlusIcon}
        label={t('invites.invitePeople')}
        variant={isHeaderAction ? undefined : 'subtle'}
        color={isHeaderAction ? 'primaryText' : undefined}
        onPress={sheet.open}
      />
      <InviteSheet community={community} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
