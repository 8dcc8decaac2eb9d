import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Reaction } from '@/api/generated';
import { SheetBottomSpacer } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UserAvatar } from '@/features/users/UserAvatar';
import { UserName } from '@/features/users/UserName';
import { useUser } from '@/features/users/userQueries';
import { sizes, spacing } from '@/theme/metrics';

type ReactorListProps = { reactions: Reaction[]; onSelectUser: (userId: string) => void };

/** Who reacted to a message, and with what. The content of a `SheetFrame` of fixed height. */
export function ReactorList({ reactions, onSelectUser }: ReactorListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="dialog" aria-label={t('chat.reactions')} aria-modal style={styles.fill}>
      <Text role="heading" variant="headline" isCentered style={styles.title}>
        {t('chat.reactions')}
      </Text>
      <BottomSheetFlatList<string>
        data={uniq(reactions.flatMap(({ userIds }) => userIds))}
        keyExtractor={(userId) => userId}
        renderItem={({ item }) => (
          <ReactorRow userId={item} reactions={reactions} onSelectUser={onSelectUser} />
        )}
        ListFooterComponent={SheetBottomSpacer}
      />
    </View>
  );
}

function ReactorRow({
  userId,
  reactions,
  onSelectUser,
}: ReactorListProps & { userId: string }): ReactNode {
  const user = useUser(userId);
  const ownReactions = reactions.filter(({ userIds }) => userIds.includes(userId));
  return (
    <Touchable feedback="highlight" onPress={() => onSelectUser(userId)} style={styles.row}>
      <UserAvatar user={user} size={sizes.messageAvatar} />
      <Text font="semibold" numberOfLines={1} style={styles.fill}>
        <UserName userId={userId} />
      </Text>
      <Text variant="title" font="regular" style={styles.emoji}>
        {ownReactions.map(({ emoji }) => emoji).join(' ')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  emoji: { maxWidth: '45%' },
});
