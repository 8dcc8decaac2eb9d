import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/theme/metrics';

import { ConversationAvatar } from './ConversationAvatar';
import {
  type ConversationDetails,
  getConversationTitle,
  getDmPartner,
} from './conversationDetails';

type ConversationHeadingProps = { conversation: ConversationDetails; onPress?: () => void };

export function ConversationHeading({
  conversation,
  onPress,
}: ConversationHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const partner = getDmPartner(conversation, userId);
  const heading = (
    <View style={styles.heading}>
      <ConversationAvatar conversation={conversation} size={34} />
      <View style={styles.text}>
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {getConversationTitle(conversation, userId)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {partner
            ? `@${partner.username}`
            : t('groups.memberCount', { count: conversation.members.length })}
        </Text>
      </View>
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{heading}</Touchable> : heading;
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  title: { lineHeight: 21 },
});
