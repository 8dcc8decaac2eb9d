import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { useScopeState } from '@/features/sync/readState';
import { durationsMs, sizes, spacing } from '@/theme/metrics';

import { useChat } from '../ChatContext';

export function JumpToLatestButton(): ReactNode {
  const { t } = useTranslation();
  const { scope, store } = useChat();
  const unreadCount = useScopeState(scope.id)?.unreadCount ?? 0;
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.short)} style={styles.button}>
      <IconButton
        icon={CaretDownIcon}
        label={t('chat.jumpToLatest')}
        variant="neutral"
        circleSize={sizes.touchTarget}
        onPress={() => store.setState({ scrollRequest: { target: 'latest' } })}
      />
      <Badge
        count={unreadCount}
        tone="primary"
        accessibilityLabel={t('conversations.unreadCount', { count: unreadCount })}
        style={styles.badge}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  badge: { position: 'absolute', top: -spacing.sm, alignSelf: 'center', pointerEvents: 'none' },
});
