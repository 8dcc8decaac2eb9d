import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/SettingsRow';

import type { Sanction } from './moderationQueries';

const SANCTION_ICONS = { timeout: TimerIcon, kick: UserMinusIcon, ban: GavelIcon };

type SanctionRowProps = { sanction: Sanction; hasDescription?: boolean; onPress: () => void };

export function SanctionRow({ sanction, hasDescription, onPress }: SanctionRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon={SANCTION_ICONS[sanction]}
      title={t(`moderation.sanctions.${sanction}.action`)}
      description={hasDescription ? t(`moderation.sanctions.${sanction}.description`) : undefined}
      isDestructive={sanction !== 'timeout'}
      onPress={onPress}
    />
  );
}
