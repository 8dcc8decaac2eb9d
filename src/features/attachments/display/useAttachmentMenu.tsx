import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import type { Attachment } from '@/api/generated';
import { Card } from '@/components/Card';
import type { MenuAction } from '@/components/LongPressMenu';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { playHaptic } from '@/lib/haptics';

import { isLocalAttachment } from '../localAttachments';
import { exportAttachment } from './exportAttachment';

type SheetAction = Omit<MenuAction, 'iosSymbol'>;
type AttachmentMenu = { open: (attachment: Attachment) => void; sheet: ReactNode };

/**
 * The long-press menu of an attachment. It is a sheet because, on Android, `LongPressMenu`
 * intercepts the native tap that opens the image viewer.
 */
export function useAttachmentMenu(
  scopeId: string,
  messageActions: SheetAction[] = [],
): AttachmentMenu {
  const { t } = useTranslation();
  const account = useAccount();
  const disclosure = useDisclosure();
  const [target, setTarget] = useState<Attachment | null>(null);

  function open(attachment: Attachment): void {
    if (isLocalAttachment(attachment)) return;
    playHaptic();
    setTarget(attachment);
    disclosure.open();
  }

  function renderAction({ label, icon, isDestructive, onSelect }: SheetAction): ReactNode {
    return (
      <SettingsRow
        key={label}
        title={label}
        icon={icon}
        isDestructive={isDestructive}
        hasChevron={false}
        onPress={() => {
          disclosure.close();
          onSelect();
        }}
      />
    );
  }

  const sheet = target && (
    <Sheet
      title={target.kind === 'voice' ? t('attachments.kinds.voice') : target.name}
      isOpen={disclosure.isOpen}
      onClose={disclosure.close}
    >
      <Card>
        {renderAction({
          label: t('common.save'),
          icon: DownloadSimpleIcon,
          onSelect: () => exportAttachment(account, scopeId, target, 'save'),
        })}
        {renderAction({
          label: t('attachments.share'),
          icon: ExportIcon,
          onSelect: () => exportAttachment(account, scopeId, target, 'share'),
        })}
      </Card>
      {messageActions.length > 0 && <Card>{messageActions.map(renderAction)}</Card>}
    </Sheet>
  );
  return { open, sheet };
}
