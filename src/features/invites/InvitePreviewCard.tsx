import { LinearGradient } from 'expo-linear-gradient';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InvitePreview } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { Button } from '@/components/Button';
import { IconLabel } from '@/components/IconLabel';
import { InlineError } from '@/components/InlineError';
import { Text } from '@/components/Text';
import { CommunityAvatar } from '@/features/communities/CommunityAvatar';
import { getAvatarGradient } from '@/theme/gradients';
import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { useRedeemInviteMutation } from './inviteQueries';

type InvitePreviewCardProps = { code: string; preview: InvitePreview; onJoined: () => void };

export function InvitePreviewCard({ code, preview, onJoined }: InvitePreviewCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { surfaceCard } = useColors();
  const { mutate, isPending, error } = useRedeemInviteMutation();
  const [accentColor] = getAvatarGradient(preview.communityId);
  return (
    <>
      <View style={styles.card}>
        <LinearGradient colors={[accentColor, surfaceCard]} style={styles.gradient} />
        <CommunityAvatar community={{ ...preview, id: preview.communityId }} size={80} />
        <View>
          <Text variant="footnote" color="textMuted" isCentered>
            {preview.isMember
              ? t('invites.alreadyMember')
              : t('invites.invitedBy', { name: preview.inviter.displayName })}
          </Text>
          <Text variant="title" isCentered>
            {preview.name}
          </Text>
        </View>
        <IconLabel
          icon={UsersIcon}
          text={t('communities.memberCount', { count: preview.memberCount })}
        />
      </View>
      <InlineError message={error && getErrorMessage(error)} />
      <Button
        label={t(preview.isMember ? 'invites.open' : 'invites.join')}
        isLoading={isPending}
        onPress={() => mutate(code, { onSuccess: onJoined })}
      />
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 112, opacity: 0.25 },
}));
