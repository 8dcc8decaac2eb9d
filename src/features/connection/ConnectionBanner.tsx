import { CircleNotchIcon } from 'phosphor-react-native/src/icons/CircleNotch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { Banner } from '@/components/Banner';

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useStore(useAccount().connection.status);
  if (status !== 'reconnecting') return null;
  return <Banner tone="warning" icon={CircleNotchIcon} message={t('common.reconnecting')} />;
}
