import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/confirmAction';

/** Asks before any navigation away from a screen that has unsaved changes. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
