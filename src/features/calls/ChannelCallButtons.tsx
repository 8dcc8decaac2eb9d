import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import type { CallKind, Channel, Community } from '@/api/generated';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';

import { startCall } from './activeCall';
import { CALL_KIND_ICONS, CALL_KINDS } from './CallButtons';
import { useScopeCall } from './callQueries';

/** The buttons in a text channel's header. They join one of the community's voice channels. */
export function ChannelCallButtons({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [pickerKind, setPickerKind] = useState<CallKind | null>(null);
  const channels = community.channels.filter(
    ({ kind, permissions }) => kind === 'voice' && permissions.includes('connect'),
  );
  const [firstChannel] = channels;
  if (!firstChannel) return null;

  function joinChannel(channel: Channel, kind: CallKind): void {
    setPickerKind(null);
    void startCall(account, channel.id, kind);
  }

  return (
    <>
      {CALL_KINDS.map((kind) => (
        <IconButton
          key={kind}
          icon={CALL_KIND_ICONS[kind]}
          label={t(`calls.joinChannel.${kind}`)}
          onPress={() =>
            channels.length > 1 ? setPickerKind(kind) : joinChannel(firstChannel, kind)
          }
        />
      ))}
      <Sheet
        title={t('calls.chooseChannel')}
        isOpen={pickerKind !== null}
        onClose={() => setPickerKind(null)}
      >
        <Card>
          {channels.map((channel) => (
            <ChannelOption
              key={channel.id}
              channel={channel}
              onPress={() => joinChannel(channel, pickerKind ?? 'voice')}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}

function ChannelOption({ channel, onPress }: { channel: Channel; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const call = useScopeCall(channel.id);
  return (
    <SettingsRow
      icon={SpeakerHighIcon}
      title={channel.name}
      value={call && t('calls.peopleCount', { count: call.participants.length })}
      onPress={onPress}
    />
  );
}
