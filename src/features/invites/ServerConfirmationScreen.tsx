import { router } from 'expo-router';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { EnvelopeOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeOpen';
import { HardDrivesIcon } from 'phosphor-react-native/src/icons/HardDrives';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  activateSession,
  findServerSession,
  setIsAddingServer,
  useSessions,
} from '@/account/sessionStore';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { InlineError } from '@/components/InlineError';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { SettingsRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { checkServer } from '@/features/servers/checkServer';
import { confirmLeavingServer } from '@/features/servers/confirmLeavingServer';
import { addRecentServer } from '@/features/servers/recentServers';
import { getServerCheckMessage } from '@/features/servers/ServerCheckError';
import { selectServer } from '@/features/servers/serverSelection';
import { useServices } from '@/services/Services';
import { spacing } from '@/theme/metrics';

import { CloseLinkButton } from './CloseLinkButton';
import { setPendingInvite } from './pendingInvite';

type ServerConfirmationScreenProps = { baseUrl: string; code: string };

/** Asks before the app sends any request to the server that an invite link names. */
export function ServerConfirmationScreen({
  baseUrl,
  code,
}: ServerConfirmationScreenProps): ReactNode {
  const { t } = useTranslation();
  const isHosted = baseUrl === useServices().hostedServiceUrl;
  const sessions = useSessions();
  const session = findServerSession(baseUrl);
  const [error, setError] = useState<string>();
  const [isConnecting, setIsConnecting] = useState(false);
  const newServerKey = isHosted ? 'hostedService' : 'unknownServer';

  async function openSignUp(): Promise<void> {
    const checkedServer = await checkServer(baseUrl, isHosted);
    if (!isHosted) addRecentServer(checkedServer.server);
    selectServer(checkedServer);
    setPendingInvite({ baseUrl, code });
    setIsAddingServer(sessions.length > 0);
    router.replace('/connect');
    router.push('/sign-up');
  }

  async function continueToServer(): Promise<void> {
    if (!(await confirmLeavingServer())) return;
    // With that session active, `InviteLinkScreen` opens the preview.
    if (session) return activateSession(session);
    setError(undefined);
    setIsConnecting(true);
    await openSignUp().catch((cause) => setError(getServerCheckMessage(cause)));
    setIsConnecting(false);
  }

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.content}>
          <View style={styles.heading}>
            <IconTile icon={EnvelopeOpenIcon} size={72} />
            <Text role="heading" variant="title" isCentered>
              {t('invites.link.title')}
            </Text>
            <Text color="textMuted" isCentered>
              {t(`invites.link.${session ? 'knownServer' : newServerKey}`)}
            </Text>
          </View>
          <Card>
            <SettingsRow icon={isHosted ? CloudIcon : HardDrivesIcon} title={baseUrl} />
          </Card>
          <InlineError message={error} />
        </View>
        <View style={styles.actions}>
          <Button
            label={t('invites.continue')}
            isLoading={isConnecting}
            onPress={continueToServer}
          />
          <CloseLinkButton label={t('common.cancel')} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  actions: { gap: spacing.sm },
});
