import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { navigateBack } from '@/lib/navigation';
import { sizes, spacing } from '@/theme/metrics';

import { getCallSubject } from '../callText';
import { ElapsedTime } from '../ElapsedTime';
import { ParticipantsSheet } from '../ParticipantsSheet';
import type { CallSession } from '../session/CallSession';

/** Until the call is answered, it has only the minimise button. */
export function CallHeader({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const call = useStore(session.store, (state) => state.call);
  const status = useStore(session.store, (state) => state.status);
  const sheet = useDisclosure();
  return (
    <View style={styles.header}>
      <IconButton icon={CaretDownIcon} label={t('calls.minimise')} onPress={navigateBack} />
      {call.answeredAt !== null && (
        <>
          <View style={styles.title}>
            <Text role="heading" variant="headline" isCentered numberOfLines={1}>
              {getCallSubject(call, userId).name}
            </Text>
            {status === 'connected' ? (
              <Text variant="caption" color="successText" isCentered>
                {t('calls.connected')} · <ElapsedTime since={call.answeredAt} />
              </Text>
            ) : (
              <Text aria-live="polite" variant="caption" color="warningText" isCentered>
                {t(`calls.status.${status}`)}
              </Text>
            )}
          </View>
          <IconButton icon={UsersIcon} label={t('calls.participants')} onPress={sheet.open} />
          <ParticipantsSheet call={call} isOpen={sheet.isOpen} onClose={sheet.close} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
