import type { ErrorBoundaryProps } from 'expo-router';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

/** What a layout's error boundary shows. `retry` remounts the navigator, which starts at Home. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        icon={WarningIcon}
        tone="danger"
        title={t('common.crashTitle')}
        description={t('common.crashDescription')}
      >
        <Button label={t('common.goHome')} variant="soft" onPress={retry} />
      </StateView>
    </Screen>
  );
}
