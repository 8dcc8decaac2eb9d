import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from './StateView';

export function NoMatchesState(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon={MagnifyingGlassIcon}
      title={t('common.noMatchesTitle')}
      description={t('common.noMatchesDescription')}
    />
  );
}
