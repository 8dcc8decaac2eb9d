import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import { AtIcon } from 'phosphor-react-native/src/icons/At';
import { PhoneXIcon } from 'phosphor-react-native/src/icons/PhoneX';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivityItem, ActivityKind } from '@/api/generated';
import { Icon, type IconComponent } from '@/components/Icon';
import { MessageResultRow } from '@/features/message-results/MessageResultRow';
import { useScopeState } from '@/features/sync/readState';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

const KIND_ICONS: Record<ActivityKind, IconComponent> = {
  mention: AtIcon,
  reply: ArrowBendUpLeftIcon,
  missed_call: PhoneXIcon,
};

export function ActivityRow({ kind, message }: ActivityItem): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const state = useScopeState(message.scopeId);
  const isUnread = state !== undefined && message.sequenceNumber > state.lastReadSequenceNumber;
  return (
    <View style={isUnread && styles.unreadRow}>
      <MessageResultRow
        message={message}
        showsScope
        authorAction={t(`activity.actions.${kind}`)}
        avatarOverlay={
          <>
            {isUnread && <View role="img" aria-label={t('activity.unread')} style={styles.dot} />}
            <View
              style={[
                styles.kindBadge,
                isUnread && styles.unreadKindBadge,
                kind === 'missed_call' && styles.missedCallBadge,
              ]}
            >
              <Icon icon={KIND_ICONS[kind]} color="textOnFill" size={12} weight="bold" />
            </View>
          </>
        }
      />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  unreadRow: { backgroundColor: colors.surfaceCard },
  dot: {
    position: 'absolute',
    top: 17,
    left: -11,
    width: 6,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.primaryText,
  },
  kindBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.primaryFill,
    boxShadow: `0 0 0 2px ${colors.surfaceBase}`,
  },
  unreadKindBadge: { boxShadow: `0 0 0 2px ${colors.surfaceCard}` },
  missedCallBadge: { backgroundColor: colors.dangerFill },
}));
