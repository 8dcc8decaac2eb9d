import { router } from 'expo-router';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { PrivacyLevel, PrivacySettings } from '@/api/generated';
import { Card } from '@/components/Card';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { RadioRow, SettingsRow } from '@/components/SettingsRow';
import { SettingsSkeleton } from '@/components/Skeleton';
import { QueryContent } from '@/features/connection/QueryContent';
import { formatNumber } from '@/i18n/formatters';

import { useBlockedUsers } from './blocks';
import { PendingChangesBanner } from './PendingChangesBanner';
import { getPrivacyChangeQueue, usePrivacySettingsQuery } from './privacySettings';

const SETTINGS: (keyof PrivacySettings)[] = ['dmFrom', 'callFrom', 'profileVisibleTo'];
const LEVELS: PrivacyLevel[] = ['everyone', 'friends', 'friends_members', 'nobody'];

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePrivacySettingsQuery();
  const blockedCount = useBlockedUsers().length;
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <PendingChangesBanner />
      <QueryContent
        query={query}
        skeleton={<SettingsSkeleton rowCounts={SETTINGS.map(() => LEVELS.length)} />}
      >
        {(settings) => (
          <ScreenScrollView>
            {SETTINGS.map((setting) => (
              <LevelPicker key={setting} setting={setting} selectedLevel={settings[setting]} />
            ))}
            <Card>
              <SettingsRow
                icon={ProhibitIcon}
                title={t('privacy.blockedUsers')}
                value={blockedCount > 0 ? formatNumber(blockedCount) : undefined}
                onPress={() => router.push('/settings/blocked')}
              />
            </Card>
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

type LevelPickerProps = { setting: keyof PrivacySettings; selectedLevel: PrivacyLevel };

function LevelPicker({ setting, selectedLevel }: LevelPickerProps): ReactNode {
  const { t } = useTranslation();
  const queue = getPrivacyChangeQueue(useAccount());
  const title = t(`privacy.settings.${setting}`);
  return (
    <View role="radiogroup" aria-label={title}>
      <Card title={title}>
        {LEVELS.map((level) => (
          <RadioRow
            key={level}
            title={t(`privacy.levels.${level}`)}
            isSelected={level === selectedLevel}
            onSelect={() => queue.enqueue({ setting, level })}
          />
        ))}
      </Card>
    </View>
  );
}
