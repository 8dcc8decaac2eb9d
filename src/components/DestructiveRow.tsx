import type { ReactNode } from 'react';

import { confirmAction } from './confirmAction';
import type { IconComponent } from './Icon';
import { SettingsRow } from './SettingsRow';
import { Spinner } from './Spinner';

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
