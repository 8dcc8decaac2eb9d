import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getServerAddress } from '@/account/Server';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SectionHeader } from '@/components/SectionHeader';
import { Span, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/metrics';

import { removeRecentServer, useRecentServers } from './recentServers';

export function RecentServerList({ onSelect }: { onSelect: (address: string) => void }): ReactNode {
  const { t } = useTranslation();
  const servers = useRecentServers();
  if (servers.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionHeader title={t('servers.recent')} style={styles.title} />
      {servers.map((server) => (
        <View key={server.id} style={styles.row}>
          <Touchable onPress={() => onSelect(getServerAddress(server))} style={styles.server}>
            <Icon icon={ClockCounterClockwiseIcon} color="textMuted" size={18} />
            <Text variant="footnote" numberOfLines={1} style={styles.name}>
              <Span font="semibold">{server.name}</Span>
              <Span color="textMuted">{`  ${getServerAddress(server)}`}</Span>
            </Text>
          </Touchable>
          <IconButton
            icon={XIcon}
            variant="subtle"
            color="textMuted"
            label={t('servers.removeRecent', { name: server.name })}
            onPress={() => removeRecentServer(server.id)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -spacing.sm },
  title: { paddingHorizontal: 0, paddingTop: spacing.xs, paddingBottom: 0 },
  row: { flexDirection: 'row', marginRight: -10 },
  server: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
