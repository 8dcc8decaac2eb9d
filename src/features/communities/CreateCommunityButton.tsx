import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDisclosure } from '@/hooks/useDisclosure';

import { AddCommunitySheet } from './AddCommunitySheet';

export function CreateCommunityButton(): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button label={t('communities.create')} variant="soft" onPress={sheet.open} />
      <AddCommunitySheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
