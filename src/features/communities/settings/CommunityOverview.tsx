import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Community } from '@/api/generated';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { spacing } from '@/theme/metrics';

import { CommunityAvatar } from '../CommunityAvatar';
import { useRenameCommunityMutation } from '../communityMutations';
import { CommunityNameForm } from '../CommunityNameForm';
import { CommunityIconEditor } from './CommunityIconEditor';

const ICON_SIZE = 68;

type CommunityOverviewProps = { community: Community; isOwner: boolean };

export function CommunityOverview({ community, isOwner }: CommunityOverviewProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const renameMutation = useRenameCommunityMutation(community.id);
  return (
    <View style={styles.overview}>
      {isOwner ? (
        <CommunityIconEditor community={community} size={ICON_SIZE} />
      ) : (
        <CommunityAvatar community={community} size={ICON_SIZE} />
      )}
      <View style={styles.details}>
        <View style={styles.text}>
          <Text variant="headline" numberOfLines={3}>
            {community.name}
          </Text>
          <Text variant="footnote" color="textMuted">
            {t('communities.memberCount', { count: community.memberCount })}
          </Text>
        </View>
        {isOwner && (
          <Button
            label={t('communities.settings.rename')}
            variant="neutral"
            isCompact
            onPress={sheet.open}
          />
        )}
      </View>
      <Sheet
        title={t('communities.settings.renameTitle')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <CommunityNameForm
          initialName={community.name}
          submitLabel={t('common.save')}
          onSubmit={(values) => renameMutation.mutateAsync(values, { onSuccess: sheet.close })}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
