import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import type { CallKind } from '@/api/generated';
import { IconButton } from '@/components/IconButton';

import { startCall, useActiveCall } from './activeCall';

export const CALL_KINDS: CallKind[] = ['voice', 'video'];
export const CALL_KIND_ICONS = { voice: PhoneIcon, video: VideoCameraIcon };

/** The voice and video buttons in the header of a DM or group. */
export function CallButtons({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isJoining = useActiveCall((state) => state.isJoining);
  return CALL_KINDS.map((kind) => (
    <IconButton
      key={kind}
      icon={CALL_KIND_ICONS[kind]}
      label={t(`calls.start.${kind}`)}
      color="primaryText"
      isDisabled={isJoining}
      onPress={() => void startCall(account, conversationId, kind)}
    />
  ));
}
