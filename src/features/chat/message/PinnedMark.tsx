import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

export function PinnedMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      <Icon icon={PushPinIcon} color="textMuted" size={12} weight="fill" />
      <Text variant="caption" color="textMuted">
        {t('pins.pinned')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
