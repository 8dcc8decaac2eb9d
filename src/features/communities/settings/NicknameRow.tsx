import { t } from 'i18next';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import type { ReactNode } from 'react';

import type { Community } from '@/api/generated';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { SingleFieldForm } from '@/components/SingleFieldForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import { createTextSchema } from '@/lib/createTextSchema';

import { useSetNicknameMutation } from '../communityMutations';

const nicknameSchema = createTextSchema(0, 32, () => t('communities.nickname.tooLong'));

export function NicknameRow({ community }: { community: Community }): ReactNode {
  const sheet = useDisclosure();
  const nicknameMutation = useSetNicknameMutation(community.id);
  return (
    <>
      <SettingsRow
        icon={IdentificationBadgeIcon}
        title={t('communities.nickname.label')}
        value={community.nickname ?? t('communities.nickname.none')}
        onPress={sheet.open}
      />
      <Sheet title={t('communities.nickname.title')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <SingleFieldForm
          schema={nicknameSchema}
          initialValue={community.nickname ?? ''}
          label={t('communities.nickname.label')}
          hint={t('communities.nickname.hint', { name: community.name })}
          autoCapitalize="words"
          onSubmit={(nickname) =>
            nicknameMutation.mutateAsync(nickname || null, { onSuccess: sheet.close })
          }
        />
      </Sheet>
    </>
  );
}
