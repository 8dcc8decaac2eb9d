import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { Banner } from '@/components/Banner';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';

import { getBlockQueue } from './blocks';
import { getPrivacyChangeQueue } from './privacySettings';

/** Replaces the connection banner while the server does not yet enforce what the screen shows. */
export function PendingChangesBanner(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isOffline = useStore(account.connection.status) === 'reconnecting';
  const blockChangeCount = useStore(getBlockQueue(account).store).writes.length;
  const settingChangeCount = useStore(getPrivacyChangeQueue(account).store).writes.length;
  if (!isOffline || blockChangeCount + settingChangeCount === 0) return <ConnectionBanner />;
  return <Banner tone="warning" icon={ClockIcon} message={t('privacy.pendingChanges')} />;
}
