import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import { VideoCameraSlashIcon } from 'phosphor-react-native/src/icons/VideoCameraSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Call, CallKind } from '@/api/generated';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/theme/metrics';

import { CALL_KIND_ICONS } from '../CallButtons';
import { CallControlButton, type CallControlButtonProps } from '../CallControlButton';
import { getCallSubject } from '../callText';
import { CallSurface } from './CallSurface';
import { RingingBackdrop, RingingPortrait } from './RingingPortrait';

type IncomingCallScreenProps = {
  call: Call;
  isInCall: boolean;
  isJoining: boolean;
  onAccept: (kind: CallKind) => void;
  onDecline: () => void;
};

export function IncomingCallScreen({
  call,
  isInCall,
  isJoining,
  onAccept,
  onDecline,
}: IncomingCallScreenProps): ReactNode {
  const { t } = useTranslation();
  const subject = getCallSubject(call, useAccount().userId);
  const caller = call.scope.members.find(({ id }) => id === call.callerId);
  return (
    <CallSurface>
      <RingingBackdrop subject={subject} />
      <RingingPortrait subject={subject}>
        <View style={styles.caption}>
          <Icon icon={CALL_KIND_ICONS[call.kind]} color="textMuted" size={18} weight="fill" />
          <Text color="textMuted" numberOfLines={2} style={styles.captionText}>
            {call.scope.kind === 'group' && caller
              ? t(`calls.incomingFrom.${call.kind}`, { name: caller.displayName })
              : t(`calls.incoming.${call.kind}`)}
          </Text>
        </View>
      </RingingPortrait>
      <View style={styles.footer}>
        {call.kind === 'video' && (
          <Button
            label={t('calls.answerWithoutVideo')}
            icon={VideoCameraSlashIcon}
            variant="neutral"
            isCompact
            isDisabled={isJoining}
            onPress={() => onAccept('voice')}
            style={styles.pill}
          />
        )}
        <View style={styles.actions}>
          <LabelledAction
            icon={PhoneDisconnectIcon}
            label={t('calls.decline')}
            variant="danger"
            isDisabled={isJoining}
            onPress={onDecline}
          />
          <LabelledAction
            icon={CALL_KIND_ICONS[call.kind]}
            label={isInCall ? t('calls.endAndAccept') : t('calls.accept')}
            variant="success"
            isDisabled={isJoining}
            onPress={() => onAccept(call.kind)}
          />
        </View>
      </View>
    </CallSurface>
  );
}

function LabelledAction(props: Omit<CallControlButtonProps, 'size'>): ReactNode {
  return (
    <View style={styles.action}>
      <CallControlButton {...props} size={72} />
      <Text aria-hidden variant="footnote" isCentered>
        {props.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captionText: { flexShrink: 1 },
  footer: {
    minHeight: '38%',
    justifyContent: 'flex-end',
    gap: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  pill: { alignSelf: 'center', borderRadius: radius.full },
  actions: { flexDirection: 'row', gap: spacing.xxl },
  action: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
