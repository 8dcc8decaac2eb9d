import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { confirmDiscard } from '@/components/confirmDiscard';

/** Asks before any navigation away from a screen that has unsaved changes. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
