import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

export function MutedIcon(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('notifications.mute.muted')}>
      <Icon icon={BellSlashIcon} color="textMuted" size={14} weight="fill" />
    </View>
  );
}
