import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetControlProps } from '@/components/Sheet';

import { useCreateCommunityMutation } from './communityMutations';
import { CommunityNameForm } from './CommunityNameForm';

export function AddCommunitySheet({ isOpen, onClose }: SheetControlProps): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateCommunityMutation();
  return (
    <Sheet title={t('communities.add')} isOpen={isOpen} onClose={onClose}>
      <CommunityNameForm
        hint={t('communities.createHint')}
        submitLabel={t('communities.createSubmit')}
        onSubmit={(values) => createMutation.mutateAsync(values, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
