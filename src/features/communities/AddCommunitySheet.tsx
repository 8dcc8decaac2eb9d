import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { TopTabs } from '@/components/TopTabs';
import { JoinCommunityForm } from '@/features/invites/JoinCommunityForm';

import { useCreateCommunityMutation } from './communityMutations';
import { CommunityNameForm } from './CommunityNameForm';

export function AddCommunitySheet({ isOpen, onClose }: SheetControlProps): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateCommunityMutation();
  const [tab, setTab] = useState<'create' | 'join'>('create');
  return (
    <Sheet title={t('communities.add')} isOpen={isOpen} onClose={onClose}>
      <TopTabs
        tabs={[
          { key: 'create', label: t('invites.tabs.create') },
          { key: 'join', label: t('invites.tabs.join') },
        ]}
        selectedKey={tab}
        onSelect={setTab}
      />
      {tab === 'join' ? (
        <JoinCommunityForm onFinished={onClose} />
      ) : (
        <CommunityNameForm
          hint={t('communities.createHint')}
          submitLabel={t('communities.createSubmit')}
          onSubmit={(values) => createMutation.mutateAsync(values, { onSuccess: onClose })}
        />
      )}
    </Sheet>
  );
}
