import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationLevel, NotificationSetting } from '@/api/generated';
import { Card } from '@/components/Card';
import { RadioRow } from '@/components/SettingsRow';

import { useNotificationSetting } from './notificationSettings';

const LEVELS: NotificationLevel[] = ['all', 'mentions', 'nothing'];

export function useCommunityLevel(communityId: string): NotificationLevel {
  return useNotificationSetting(communityId).level ?? 'mentions';
}

type LevelCardProps = {
  /** The setting of the community, or of one of its channels. */
  setting: NotificationSetting;
  communityId: string;
  onChange: (level: NotificationLevel | null) => void;
};

export function LevelCard({ setting, communityId, onChange }: LevelCardProps): ReactNode {
  const { t } = useTranslation();
  const communityLevel = useCommunityLevel(communityId);
  const isChannel = setting.targetId !== communityId;
  const selectedLevel = isChannel ? setting.level : communityLevel;
  return (
    <Card title={t('notifications.mute.levelLabel')}>
      {isChannel && (
        <RadioRow
          title={t('notifications.mute.inheritedLevel')}
          description={t(`notifications.mute.levels.${communityLevel}`)}
          isSelected={selectedLevel === null}
          onSelect={() => onChange(null)}
        />
      )}
      {LEVELS.map((level) => (
        <RadioRow
          key={level}
          title={t(`notifications.mute.levels.${level}`)}
          isSelected={level === selectedLevel}
          onSelect={() => onChange(level)}
        />
      ))}
    </Card>
  );
}
