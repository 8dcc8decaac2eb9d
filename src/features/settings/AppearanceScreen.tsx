import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Bubble } from '@/components/Bubble';
import { Card } from '@/components/Card';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { RadioRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { preferenceStore, THEME_PREFERENCES, useThemePreference } from './preferenceStore';

const THEME_ICONS = { system: DeviceMobileIcon, dark: MoonIcon, light: SunIcon };

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const selectedTheme = useThemePreference();
  return (
    <Screen>
      <ScreenHeader title={t('settings.appearance')} />
      <ScreenScrollView>
        <View aria-hidden style={styles.preview}>
          <Bubble kind="incoming" hasTail>
            <Text>{t('settings.previewIncoming')}</Text>
          </Bubble>
          <Bubble kind="outgoing" hasTail>
            <Text color="textOnFill">{t('settings.previewOutgoing')}</Text>
          </Bubble>
        </View>
        <Card title={t('settings.theme')}>
          {THEME_PREFERENCES.map((theme) => (
            <RadioRow
              key={theme}
              icon={THEME_ICONS[theme]}
              title={t(`settings.themes.${theme}`)}
              description={theme === 'system' ? t('settings.systemThemeDescription') : undefined}
              isSelected={theme === selectedTheme}
              onSelect={() => preferenceStore.setState({ theme })}
            />
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  preview: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
