import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Community } from '@/api/generated';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Spinner } from '@/components/Spinner';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { CommunityAvatar } from '../CommunityAvatar';
import {
  usePickCommunityIconMutation,
  useRemoveCommunityIconMutation,
} from '../communityMutations';

type CommunityIconEditorProps = { community: Community; size: number };

export function CommunityIconEditor({ community, size }: CommunityIconEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const sheet = useDisclosure();
  const pickMutation = usePickCommunityIconMutation(community.id);
  const removeMutation = useRemoveCommunityIconMutation(community.id);

  function pickIcon(): void {
    pickMutation.mutate(undefined, { onSuccess: sheet.close });
  }

  return (
    <>
      <Touchable
        aria-label={t('communities.icon.change')}
        onPress={community.iconUrl ? sheet.open : pickIcon}
      >
        <CommunityAvatar community={community} size={size} />
        <View style={styles.badge}>
          {pickMutation.isPending ? (
            <Spinner />
          ) : (
            <Icon icon={CameraIcon} size={14} weight="fill" />
          )}
        </View>
      </Touchable>
      <Sheet title={t('communities.icon.change')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <Button
          label={t('communities.icon.choose')}
          icon={ImageIcon}
          isLoading={pickMutation.isPending}
          onPress={pickIcon}
        />
        <Button
          label={t('communities.icon.remove')}
          icon={TrashIcon}
          variant="dangerSoft"
          isLoading={removeMutation.isPending}
          onPress={() => removeMutation.mutate(undefined, { onSuccess: sheet.close })}
        />
      </Sheet>
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfacePressed,
    boxShadow: `0 0 0 3px ${colors.surfaceBase}`,
  },
}));
