import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeContext';

export function Spinner({ color = 'textMuted' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
