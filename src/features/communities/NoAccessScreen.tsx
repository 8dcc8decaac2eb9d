import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { navigateBack } from '@/lib/navigation';

export function NoAccessScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <StateView
        icon={LockSimpleIcon}
        title={t('communities.noAccessTitle')}
        description={t('communities.noAccessDescription')}
      >
        <Button label={t('communities.goBack')} variant="soft" onPress={navigateBack} />
      </StateView>
    </Screen>
  );
}
