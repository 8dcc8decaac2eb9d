import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import { Icon, type IconComponent } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getChannelGlyph } from '@/features/channels/ChannelIcon';
import type { ScopeDetails } from '@/features/scopes/useScopeDetails';
import { spacing } from '@/theme/metrics';

type ScopeLabelProps = { scope: ScopeDetails; authorId: string };

/** Says where a message by `authorId` was sent. */
export function ScopeLabel({ scope, authorId }: ScopeLabelProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { name, community, channel, conversation } = scope;
  if (!name) return null;
  if (community && channel) {
    return <Label icon={getChannelGlyph(channel)} text={`${channel.name} · ${community.name}`} />;
  }
  if (conversation?.kind === 'group') return <Label icon={UsersIcon} text={name} />;
  const direction = authorId === userId ? 'outgoingDm' : 'incomingDm';
  return <Label icon={ChatCircleIcon} text={t(`search.location.${direction}`, { name })} />;
}

function Label({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  return (
    <View style={styles.label}>
      <Icon icon={icon} color="textMuted" size={13} />
      <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingBottom: spacing.xxs },
  text: { flexShrink: 1 },
});
