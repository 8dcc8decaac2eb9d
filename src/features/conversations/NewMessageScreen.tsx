import { router } from 'expo-router';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SettingsRow } from '@/components/SettingsRow';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { FriendPicker } from '@/features/friends/FriendPicker';
import { UserRow } from '@/features/users/UserRow';
import { spacing } from '@/theme/metrics';

import { useOpenDmMutation } from './useOpenDmMutation';

export function NewMessageScreen(): ReactNode {
  const { t } = useTranslation();
  const openDmMutation = useOpenDmMutation('replace');
  return (
    <Screen>
      <ScreenHeader title={t('conversations.newMessage')} />
      <ConnectionBanner />
      <FriendPicker
        header={
          <>
            <View style={styles.newGroup}>
              <Card>
                <SettingsRow
                  icon={UsersThreeIcon}
                  title={t('groups.newGroup')}
                  onPress={() => router.replace('/groups/new')}
                />
              </Card>
            </View>
            <SectionHeader title={t('friends.title')} />
          </>
        }
        renderFriend={(friend) => (
          <UserRow user={friend} onPress={() => openDmMutation.mutate(friend.id)} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  newGroup: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
