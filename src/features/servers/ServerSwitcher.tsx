import { sortBy } from 'es-toolkit/array';
import { HardDrivesIcon } from 'phosphor-react-native/src/icons/HardDrives';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { getServerAddress } from '@/account/Server';
import {
  activateSession,
  type Session,
  setIsAddingServer,
  useSessions,
} from '@/account/sessionStore';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RadioRow, SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useDisclosure } from '@/hooks/useDisclosure';

import { confirmLeavingServer } from './confirmLeavingServer';

/** The active server's card on You, and the sheet that lists all signed-in servers. */
export function ServerSwitcher(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const sheet = useDisclosure();
  // A fixed order keeps each server at the same position after a switch.
  const sessions = sortBy(useSessions(), [({ server }) => server.name.toLowerCase(), 'accountId']);

  async function selectSession(session: Session): Promise<void> {
    if (session.accountId === account.id) {
      sheet.close();
    } else if (await confirmLeavingServer()) {
      activateSession(session);
    }
  }

  async function addServer(): Promise<void> {
    if (await confirmLeavingServer()) setIsAddingServer(true);
  }

  return (
    <>
      <Card>
        <SettingsRow
          icon={HardDrivesIcon}
          title={account.server.name}
          description={getServerAddress(account.server)}
          trailing={
            <TextButton label={t('servers.switch')} variant="footnote" onPress={sheet.open} />
          }
        />
      </Card>
      <Sheet title={t('servers.switcherTitle')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <Card>
          {sessions.map((session) => (
            <RadioRow
              key={session.accountId}
              leading={
                <Avatar
                  id={session.server.id}
                  name={session.server.name}
                  imageUrl={null}
                  size={40}
                  shape="squircle"
                />
              }
              title={session.server.name}
              description={getServerAddress(session.server)}
              isSelected={session.accountId === account.id}
              onSelect={() => selectSession(session)}
            />
          ))}
        </Card>
        <Button label={t('servers.add')} icon={PlusIcon} variant="soft" onPress={addServer} />
        <Text variant="footnote" color="textMuted" isCentered>
          {t('servers.switcherHint')}
        </Text>
      </Sheet>
    </>
  );
}
