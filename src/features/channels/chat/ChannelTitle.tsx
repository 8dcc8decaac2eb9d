import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Channel } from '@/api/generated';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

import { ChannelIcon } from '../ChannelIcon';

export function ChannelTitle({ channel }: { channel: Channel }): ReactNode {
  return (
    <View style={styles.title}>
      <ChannelIcon channel={channel} size={18} />
      <Text role="heading" variant="headline" numberOfLines={1} style={styles.name}>
        {channel.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1, lineHeight: 21 },
});
