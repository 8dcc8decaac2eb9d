import { router } from 'expo-router';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { HardDrivesIcon } from 'phosphor-react-native/src/icons/HardDrives';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { activateSession, findServerSession } from '@/account/sessionStore';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { InlineError } from '@/components/InlineError';
import { RadialGlow } from '@/components/RadialGlow';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useServices } from '@/services/Services';
import { spacing } from '@/theme/metrics';
import { useColors, useThemeScheme } from '@/theme/ThemeContext';

import { CancelAddServerButton } from './CancelAddServerButton';
import { checkServer } from './checkServer';
import { RecentServerList } from './RecentServerList';
import { addRecentServer } from './recentServers';
import { parseServerAddress } from './serverAddress';
import { getServerCheckMessage } from './ServerCheckError';
import { ServerOption } from './ServerOption';
import { selectServer } from './serverSelection';
import { WelcomeHeader } from './WelcomeHeader';

export function ServerPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const glowOpacity = useThemeScheme() === 'dark' ? 0.36 : 0.14;
  const { hostedServiceUrl } = useServices();
  const [isHosted, setIsHosted] = useState(true);
  const [address, setAddress] = useState('');
  const [error, setError] = useState<string>();
  const [isConnecting, setIsConnecting] = useState(false);

  function selectOption(isHostedOption: boolean): void {
    setIsHosted(isHostedOption);
    setError(undefined);
  }

  function changeAddress(text: string): void {
    setAddress(text);
    setError(undefined);
  }

  async function openSignIn(typedAddress: string): Promise<void> {
    const baseUrl = isHosted ? hostedServiceUrl : parseServerAddress(typedAddress);
    const session = findServerSession(baseUrl);
    if (session) return activateSession(session);
    const checkedServer = await checkServer(baseUrl, isHosted);
    if (!isHosted) addRecentServer(checkedServer.server);
    selectServer(checkedServer);
    router.push('/sign-in');
  }

  async function connectToServer(typedAddress: string): Promise<void> {
    if (isConnecting) return;
    changeAddress(typedAddress);
    setIsConnecting(true);
    await openSignIn(typedAddress).catch((cause) => setError(getServerCheckMessage(cause)));
    setIsConnecting(false);
  }

  return (
    <Screen>
      <RadialGlow color={colors.primaryFill} opacity={glowOpacity} />
      <CancelAddServerButton />
      <ScreenScrollView>
        <WelcomeHeader />
        <View style={styles.options}>
          <ServerOption
            icon={CloudIcon}
            title={t('servers.hostedTitle')}
            description={t('servers.hostedDescription')}
            isSelected={isHosted}
            onSelect={() => selectOption(true)}
          >
            {error !== undefined && <InlineError message={error} />}
          </ServerOption>
          <ServerOption
            icon={HardDrivesIcon}
            title={t('servers.customTitle')}
            description={t('servers.customDescription')}
            isSelected={!isHosted}
            onSelect={() => selectOption(false)}
          >
            <TextField
              label={t('servers.addressLabel')}
              isLabelHidden
              placeholder={t('servers.addressPlaceholder')}
              value={address}
              onChangeText={changeAddress}
              error={error}
              leading={
                <View style={styles.addressIcon}>
                  <Icon icon={GlobeIcon} color="textMuted" size={18} />
                </View>
              }
              inputMode="url"
              autoComplete="url"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="go"
              onSubmitEditing={() => connectToServer(address)}
            />
            <RecentServerList onSelect={connectToServer} />
          </ServerOption>
        </View>
        <Button
          label={t('servers.connect')}
          isLoading={isConnecting}
          onPress={() => connectToServer(address)}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, marginBottom: spacing.xs },
  addressIcon: { marginRight: spacing.sm },
});
