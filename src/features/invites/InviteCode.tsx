import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

import type { Invite } from '@/api/generated';
import { Button } from '@/components/Button';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { copyInviteLink } from './inviteSharing';

const QR_CODE_SIZE = 132;
const QR_FRAME_SIZE = 160;

/** The invite as a QR code and as text. Without `invite`, their skeleton. */
export function InviteCode({ invite }: { invite: Invite | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  if (!invite) {
    return (
      <Skeleton style={styles.column}>
        <SkeletonBlock width={QR_FRAME_SIZE} height={QR_FRAME_SIZE} borderRadius={radius.xl} />
        <SkeletonBlock width="100%" height={56} borderRadius={radius.lg} />
      </Skeleton>
    );
  }
  return (
    <View style={styles.column}>
      <View accessible role="img" aria-label={t('invites.qrCode')} style={styles.qrFrame}>
        <SvgXml
          xml={renderSVG(invite.url, { ecc: 'M', border: 0 })}
          width={QR_CODE_SIZE}
          height={QR_CODE_SIZE}
        />
      </View>
      <View style={styles.codeFrame}>
        <Text
          variant="title"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          testID="invite-code"
          style={styles.code}
        >
          {invite.code}
        </Text>
        <Button
          label={t('invites.copy')}
          accessibilityLabel={t('invites.copyLink')}
          icon={CopyIcon}
          variant="soft"
          isCompact
          onPress={() => copyInviteLink(invite)}
        />
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  column: { alignItems: 'center', gap: spacing.lg },
  qrFrame: {
    width: QR_FRAME_SIZE,
    height: QR_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.xl,
    borderCurve: 'continuous',
    // Scanners need a white margin in both themes.
    backgroundColor: colors.textOnFill,
  },
  codeFrame: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: 14,
    paddingRight: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
  code: { flex: 1, letterSpacing: 1 },
}));
