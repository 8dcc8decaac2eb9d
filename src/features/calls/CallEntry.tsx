import { PhoneSlashIcon } from 'phosphor-react-native/src/icons/PhoneSlash';
import { VideoCameraSlashIcon } from 'phosphor-react-native/src/icons/VideoCameraSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { CallSystemEvent, Message } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Span, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTime } from '@/i18n/formatters';
import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { startCall } from './activeCall';
import { CALL_KIND_ICONS } from './CallButtons';
import { describeCallEntry } from './callText';

const UNANSWERED_ICONS = { voice: PhoneSlashIcon, video: VideoCameraSlashIcon };

type CallEntryProps = {
  message: Pick<Message, 'scopeId' | 'authorId' | 'createdAt'>;
  event: CallSystemEvent;
};

/** A past call in a conversation, on the caller's side of the chat. */
export function CallEntry({ message, event }: CallEntryProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const styles = useStyles(themedStyles);
  const isOutgoing = message.authorId === account.userId;
  const isAnswered = event.outcome === 'ended';
  const tone = isAnswered ? 'success' : 'danger';
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Touchable
      onPress={() => void startCall(account, message.scopeId, event.kind)}
      style={[styles.entry, isOutgoing && styles.outgoing]}
    >
      <View style={[styles.iconCircle, { backgroundColor }]}>
        <Icon
          icon={(isAnswered ? CALL_KIND_ICONS : UNANSWERED_ICONS)[event.kind]}
          color={`${tone}Text`}
          size={18}
          weight="fill"
        />
      </View>
      <View style={styles.text}>
        <Text variant="footnote" font="semibold">
          {describeCallEntry(event)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatTime(message.createdAt)} ·{' '}
          <Span font="semibold" color="primaryText">
            {isOutgoing ? t('calls.callAgain') : t('calls.callBack')}
          </Span>
        </Text>
      </View>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  entry: {
    maxWidth: '78%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.xl,
    borderBottomLeftRadius: radius.sm,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceRaised,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.sm,
  },
  iconCircle: { padding: 9, borderRadius: radius.full },
  text: { flexShrink: 1 },
}));
