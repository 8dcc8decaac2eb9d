import type { ReactNode } from 'react';

import { confirmAction } from '@/components/confirmAction';
import type { IconComponent } from '@/components/Icon';
import { SettingsRow } from '@/components/SettingsRow';
import { Spinner } from '@/components/Spinner';

type DestructiveRowProps = {
  icon: IconComponent;
  title: string;
  confirmation: Parameters<typeof confirmAction>[0];
  isPending: boolean;
  onConfirm: () => void;
};

export function DestructiveRow({
  confirmation,
  isPending,
  onConfirm,
  ...label
}: DestructiveRowProps): ReactNode {
  async function requestConfirmation(): Promise<void> {
    if (!isPending && (await confirmAction(confirmation))) onConfirm();
  }

  return (
    <SettingsRow
      {...label}
      isDestructive
      trailing={isPending && <Spinner />}
      onPress={requestConfirmation}
    />
  );
}
