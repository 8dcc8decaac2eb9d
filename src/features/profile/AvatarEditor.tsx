import { useMutation } from '@tanstack/react-query';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Account, useAccount } from '@/account/Account';
import type { CurrentUser } from '@/api/generated';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { IconButton } from '@/components/IconButton';
import { pickSquarePicture } from '@/features/attachments/pickSquarePicture';
import { cacheCurrentUser } from '@/features/users/userQueries';
import { spacing } from '@/theme/metrics';

import { ProfileBanner } from './ProfileBanner';

export function AvatarEditor({ user }: { user: CurrentUser }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const changeMutation = useMutation({ mutationFn: () => changeAvatar(account) });
  const removeMutation = useMutation({
    mutationFn: () => account.api.removeAvatar(),
    onSuccess: ({ data }) => cacheCurrentUser(account, data),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('profile.removePhotoTitle'),
      message: t('profile.removePhotoMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) removeMutation.mutate();
  }

  return (
    <View style={styles.fullBleed}>
      <ProfileBanner user={user}>
        {user.avatarUrl !== null && (
          <IconButton
            icon={TrashIcon}
            label={t('profile.removePhoto')}
            variant="subtle"
            color="textMuted"
            isDisabled={removeMutation.isPending || changeMutation.isPending}
            onPress={confirmRemoval}
          />
        )}
        <Button
          label={t(user.avatarUrl ? 'profile.changePhoto' : 'profile.addPhoto')}
          icon={CameraIcon}
          variant="soft"
          isCompact
          isLoading={changeMutation.isPending}
          onPress={changeMutation.mutate}
        />
      </ProfileBanner>
    </View>
  );
}

async function changeAvatar(account: Account): Promise<void> {
  const upload = await pickSquarePicture(account.services.deviceFiles);
  if (upload) cacheCurrentUser(account, (await account.api.setAvatar(upload)).data);
}

const styles = StyleSheet.create({
  fullBleed: { marginTop: -spacing.lg, marginHorizontal: -spacing.lg },
});
