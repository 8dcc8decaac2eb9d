import { addMinutes } from 'date-fns/addMinutes';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/account/Account';
import type { NotificationSetting } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/metrics';

import { describeMute } from './describeMute';
import { LevelCard } from './LevelCard';
import {
  getNotificationSettingQueue,
  useMutedIds,
  useNotificationSetting,
} from './notificationSettings';

const MUTE_DURATIONS = [
  { name: 'quarterHour', minuteCount: 15 },
  { name: 'hour', minuteCount: 60 },
  { name: 'eightHours', minuteCount: 8 * 60 },
  { name: 'day', minuteCount: 24 * 60 },
  { name: 'indefinite', minuteCount: null },
] as const;

type MuteTarget = {
  kind: 'conversation' | 'channel' | 'community';
  id: string;
  name: string;
  /** Set for a channel. */
  communityId?: string;
};

type MuteSheetProps = SheetControlProps & { target: MuteTarget };

export function MuteSheet({ target, isOpen, onClose }: MuteSheetProps): ReactNode {
  const { t } = useTranslation();
  const queue = getNotificationSettingQueue(useAccount());
  const setting = useNotificationSetting(target.id);
  const mutedIds = useMutedIds();

  function saveAndClose(changes: Partial<NotificationSetting>): void {
    queue.enqueue({ ...setting, ...changes });
    onClose();
  }

  function startMute(minuteCount: number | null): void {
    const deadline = minuteCount === null ? null : addMinutes(new Date(), minuteCount);
    saveAndClose({ isMuted: true, mutedUntil: deadline && deadline.toISOString() });
  }

  return (
    <Sheet title={target.name} isOpen={isOpen} onClose={onClose}>
      {target.communityId !== undefined && mutedIds.includes(target.communityId) && (
        <Card>
          <SettingsRow icon={BellSlashIcon} title={t('notifications.mute.communityMuted')} />
        </Card>
      )}
      <Card title={t('notifications.mute.action')}>
        {mutedIds.includes(target.id) ? (
          <SettingsRow
            icon={BellSlashIcon}
            title={describeMute(setting)}
            trailing={
              <Button
                isCompact
                label={t('notifications.mute.unmute')}
                onPress={() => saveAndClose({ isMuted: false, mutedUntil: null })}
              />
            }
          />
        ) : (
          MUTE_DURATIONS.map(({ name, minuteCount }) => (
            <Touchable key={name} feedback="highlight" onPress={() => startMute(minuteCount)}>
              <SettingsRow title={t(`notifications.mute.durations.${name}`)} />
            </Touchable>
          ))
        )}
      </Card>
      <Text variant="footnote" color="textMuted" style={styles.explanation}>
        {t(`notifications.mute.explanations.${target.kind}`)}
      </Text>
      {target.kind !== 'conversation' && (
        <LevelCard
          setting={setting}
          communityId={target.communityId ?? target.id}
          onChange={(level) => queue.enqueue({ ...setting, level })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { marginTop: -spacing.sm, paddingHorizontal: 14 },
});
