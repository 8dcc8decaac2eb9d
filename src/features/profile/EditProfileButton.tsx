import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

export function EditProfileButton(): ReactNode {
  const { t } = useTranslation();
  const sheets = useBottomSheetModal();

  function openEditor(): void {
    sheets.dismissAll();
    router.navigate('/settings/profile');
  }

  return (
    <Button
      label={t('profile.edit')}
      icon={PencilSimpleIcon}
      variant="neutral"
      isCompact
      onPress={openEditor}
    />
  );
}
