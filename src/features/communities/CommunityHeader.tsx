import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Community, CommunitySummary } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { InviteButton } from '@/features/invites/InviteButton';
import { MutedIcon } from '@/features/notifications/mutes/MutedIcon';
import { useMutedIds } from '@/features/notifications/mutes/notificationSettings';
import { OpenReportsNotice } from '@/features/reports/OpenReportsNotice';
import { SearchButton } from '@/features/search/SearchButton';
import { getAvatarGradient } from '@/theme/gradients';
import { radius, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type CommunityHeaderProps = {
  summary: CommunitySummary;
  /** Undefined while it loads. */
  community: Community | undefined;
};

export function CommunityHeader({ summary, community }: CommunityHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { surfaceBase } = useColors();
  const isMuted = useMutedIds().includes(summary.id);
  const [accentColor] = getAvatarGradient(summary.id);
  return (
    <View style={styles.header}>
      <LinearGradient colors={[accentColor, surfaceBase]} style={styles.gradient} />
      <Touchable
        aria-label={`${t('communities.settings.title')}, ${summary.name}`}
        onPress={() => router.push(`/communities/${summary.id}/settings`)}
        style={styles.heading}
      >
        <View style={styles.line}>
          <Text variant="headline" numberOfLines={1} style={styles.text}>
            {summary.name}
          </Text>
          {isMuted && <MutedIcon />}
          <Icon icon={CaretRightIcon} color="textMuted" size={14} weight="bold" />
        </View>
        {community && (
          <View style={styles.line}>
            <View style={styles.onlineDot} />
            <Text variant="footnote" color="textMuted" style={styles.text}>
              {t('communities.onlineCount', { count: community.onlineCount })}
              {' · '}
              {t('communities.memberCount', { count: community.memberCount })}
            </Text>
          </View>
        )}
      </Touchable>
      <View style={styles.actions}>
        <SearchButton href={`/communities/${summary.id}/search`} style={styles.search} />
        {community && <InviteButton community={community} />}
      </View>
      {community && <OpenReportsNotice community={community} />}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  gradient: { position: 'absolute', inset: 0, opacity: 0.2 },
  heading: { minHeight: sizes.touchTarget },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  onlineDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.onlineDot,
  },
}));
