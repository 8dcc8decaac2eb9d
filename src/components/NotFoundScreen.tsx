import { router } from 'expo-router';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        icon={LinkBreakIcon}
        title={t('common.notFoundTitle')}
        description={t('common.notFoundDescription')}
      >
        <Button label={t('common.goHome')} variant="soft" onPress={() => router.replace('/')} />
      </StateView>
    </Screen>
  );
}
