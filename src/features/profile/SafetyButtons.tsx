import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { UserSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { confirmBlockChange } from '@/features/privacy/blocks';
import { openReportSheet } from '@/features/reports/openReportSheet';
import { spacing } from '@/theme/metrics';

type SafetyButtonsProps = { user: UserSummary; communityId?: string; isBlocked: boolean };

export function SafetyButtons({ user, communityId, isBlocked }: SafetyButtonsProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const type = isBlocked ? 'unblock' : 'block';
  return (
    <View style={styles.row}>
      <Button
        label={t(`privacy.${type}`)}
        icon={ProhibitIcon}
        variant={isBlocked ? 'neutral' : 'dangerSoft'}
        onPress={() => confirmBlockChange(account, { type, user })}
        style={styles.button}
      />
      <Button
        label={t('profile.report')}
        icon={FlagIcon}
        variant="dangerSoft"
        onPress={() => openReportSheet(account, { userId: user.id, communityId })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
