import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MessageResult } from './messageResults';

export function MessageResultList<Result extends MessageResult>(
  props: FlashListProps<Result>,
): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyExtractor={({ message }) => message.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...props}
    />
  );
}
