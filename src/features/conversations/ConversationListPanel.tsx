import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryContent } from '@/features/connection/QueryContent';
import { useFriendshipsQuery } from '@/features/friends/friendQueries';
import { SearchButton } from '@/features/search/SearchButton';
import { sizes, spacing } from '@/theme/metrics';

import { useConversationListQuery } from './conversationQueries';
import { ConversationRow } from './ConversationRow';
import { NoConversationsState } from './NoConversationsState';

export function ConversationListPanel(): ReactNode {
  const { t } = useTranslation();
  const query = useConversationListQuery();
  const hasFriends = Boolean(useFriendshipsQuery().data?.accepted.length);
  const canSearch = hasFriends || query.data?.length !== 0;
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          {t('conversations.title')}
        </Text>
        <IconButton
          icon={NotePencilIcon}
          label={t('conversations.newMessage')}
          color="primaryText"
          onPress={() => router.push('/conversations/new')}
        />
      </View>
      {canSearch && <SearchButton href="/conversations/search" style={styles.search} />}
      <ConnectionBanner />
      <QueryContent query={query}>
        {(conversations) =>
          conversations.length === 0 ? (
            <NoConversationsState />
          ) : (
            <FlashList
              data={conversations}
              keyExtractor={(conversation) => conversation.id}
              renderItem={({ item }) => <ConversationRow conversation={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  search: { marginHorizontal: 14, marginBottom: spacing.sm },
});
