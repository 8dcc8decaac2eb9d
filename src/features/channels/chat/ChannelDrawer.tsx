import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Channel, Community } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useMemberListQuery } from '@/features/communities/memberQueries';
import { MemberRow } from '@/features/communities/members/MemberRow';
import { insertGroupTitles } from '@/features/communities/members/memberSections';
import { PagedMemberList } from '@/features/communities/members/PagedMemberList';
import { QueryContent } from '@/features/connection/QueryContent';
import { ScopeActions } from '@/features/scopes/ScopeActions';
import { useOpenProfile } from '@/features/users/profileTarget';
import { sizes, spacing } from '@/theme/metrics';

import { getChannelSettingsHref } from '../channelRoutes';
import { ChannelTitle } from './ChannelTitle';

type ChannelDrawerProps = { community: Community; channel: Channel };

export function ChannelDrawer({ community, channel }: ChannelDrawerProps): ReactNode {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const query = useMemberListQuery(community.id, { channelId: channel.id });
  return (
    <>
      <View style={styles.header}>
        <View style={styles.heading}>
          <ChannelTitle channel={channel} />
        </View>
        {channel.permissions.includes('manage_channels') && (
          <IconButton
            icon={GearSixIcon}
            label={t('channels.editTitle')}
            variant="subtle"
            onPress={() => router.push(getChannelSettingsHref(channel))}
          />
        )}
      </View>
      {channel.topic !== '' && (
        <Text variant="footnote" color="textMuted" style={styles.topic}>
          {channel.topic}
        </Text>
      )}
      <ScopeActions scopeId={channel.id} />
      <QueryContent query={query}>
        {(data) => (
          <PagedMemberList
            query={query}
            rows={insertGroupTitles(data, community.roles)}
            renderMember={(member) => (
              <MemberRow
                community={community}
                member={member}
                onPress={() => openProfile(member.user.id)}
              />
            )}
          />
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  heading: { flex: 1 },
  topic: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
