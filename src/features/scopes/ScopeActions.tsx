import { router } from 'expo-router';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ActionTile';
import { MuteTile } from '@/features/notifications/mutes/MuteTile';
import { spacing } from '@/theme/metrics';

/** The row of tiles in the drawer of a channel or conversation. */
export function ScopeActions({ scopeId }: { scopeId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ActionTile
        icon={MagnifyingGlassIcon}
        label={t('search.title')}
        onPress={() => router.push(`/scopes/${scopeId}/search`)}
      />
      <ActionTile
        icon={PushPinIcon}
        label={t('pins.tile')}
        onPress={() => router.push(`/scopes/${scopeId}/pins`)}
      />
      <ActionTile
        icon={ImagesIcon}
        label={t('attachments.shared.media.tab')}
        onPress={() => router.push(`/scopes/${scopeId}/media`)}
      />
      <MuteTile scopeId={scopeId} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
