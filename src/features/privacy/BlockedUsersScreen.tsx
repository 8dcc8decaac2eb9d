import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { BlockedUserList } from './BlockedUserList';
import { PendingChangesBanner } from './PendingChangesBanner';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.blockedUsers')} />
      <PendingChangesBanner />
      <SafeAreaView edges={['bottom']} style={styles.list}>
        <BlockedUserList />
      </SafeAreaView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
