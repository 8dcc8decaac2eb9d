import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ChatTeardropIcon } from 'phosphor-react-native/src/icons/ChatTeardrop';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { CommunitySummary } from '@/api/generated';
import { Icon, IconTile } from '@/components/Icon';
import { getUnreadLabel } from '@/features/channels/getUnreadLabel';
import { AddCommunitySheet } from '@/features/communities/AddCommunitySheet';
import { CommunityAvatar } from '@/features/communities/CommunityAvatar';
import { useCommunityListQuery } from '@/features/communities/communityQueries';
import { selectCommunity } from '@/features/communities/communitySelection';
import { useUnreadTotals } from '@/features/sync/readState';
import { useDisclosure } from '@/hooks/useDisclosure';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { RailItem } from './RailItem';

/** `selectedCommunityId` is undefined when direct messages are selected. */
export function Rail({
  selectedCommunityId,
}: {
  selectedCommunityId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { data: communities, isError, refetch } = useCommunityListQuery();
  const addSheet = useDisclosure();
  return (
    <ScrollView style={styles.rail} showsVerticalScrollIndicator={false}>
      <DirectMessagesItem isSelected={selectedCommunityId === undefined} />
      <View style={styles.divider} />
      {communities?.map((community) => (
        <CommunityItem
          key={community.id}
          community={community}
          isSelected={community.id === selectedCommunityId}
        />
      ))}
      {isError && !communities && (
        <RailItem label={t('communities.reload')} onPress={() => refetch()}>
          <IconTile icon={ArrowClockwiseIcon} tone="warning" size={sizes.railIcon} />
        </RailItem>
      )}
      <RailItem label={t('communities.add')} onPress={addSheet.open}>
        <View style={[styles.tile, styles.addTile]}>
          <Icon icon={PlusIcon} color="primaryText" weight="bold" />
        </View>
      </RailItem>
      <AddCommunitySheet isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </ScrollView>
  );
}

function DirectMessagesItem({ isSelected }: { isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const account = useAccount();
  const { unreadCount } = useUnreadTotals(null);
  // The open list shows each conversation's own count.
  const count = isSelected ? 0 : unreadCount;
  return (
    <RailItem
      label={t('conversations.title')}
      statusLabel={count > 0 ? t('conversations.unreadCount', { count }) : undefined}
      isSelected={isSelected}
      badgeCount={count}
      onPress={() => selectCommunity(account, null)}
    >
      <View style={[styles.tile, isSelected ? styles.selectedTile : styles.neutralTile]}>
        <Icon
          icon={ChatTeardropIcon}
          color={isSelected ? 'textOnFill' : 'textMuted'}
          size={22}
          weight={isSelected ? 'fill' : 'regular'}
        />
      </View>
    </RailItem>
  );
}

type CommunityItemProps = { community: CommunitySummary; isSelected: boolean };

function CommunityItem({ community, isSelected }: CommunityItemProps): ReactNode {
  const account = useAccount();
  const { unreadCount, mentionCount } = useUnreadTotals(community.id);
  return (
    <RailItem
      label={community.name}
      statusLabel={getUnreadLabel(unreadCount, mentionCount)}
      isSelected={isSelected}
      isUnread={unreadCount > 0}
      badgeCount={mentionCount}
      onPress={() => selectCommunity(account, community.id)}
    >
      <CommunityAvatar community={community} size={sizes.railIcon} />
    </RailItem>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  rail: { width: sizes.rail, flexGrow: 0 },
  tile: {
    width: sizes.railIcon,
    height: sizes.railIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderCurve: 'continuous',
  },
  selectedTile: { backgroundColor: colors.primaryFill },
  neutralTile: { backgroundColor: colors.divider },
  addTile: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.primaryText },
  divider: {
    width: 28,
    height: 1,
    alignSelf: 'center',
    marginVertical: spacing.xs,
    backgroundColor: colors.divider,
  },
}));
