import { router } from 'expo-router';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel, Community, Role } from '@/api/generated';
import { Card } from '@/components/Card';
import { DestructiveRow } from '@/components/DestructiveRow';
import { SettingsRow } from '@/components/SettingsRow';
import { EditorScreen } from '@/features/communities/settings/EditorScreen';

import { useDeleteChannelMutation, useUpdateChannelMutation } from '../channelMutations';
import { getOverride } from '../channelOverrides';
import { ChannelFields } from './ChannelFields';
import { buildChannelRequest, useChannelForm } from './channelForm';

type EditChannelScreenProps = { community: Community; channel: Channel };

export function EditChannelScreen({ community, channel }: EditChannelScreenProps): ReactNode {
  const { t } = useTranslation();
  const form = useChannelForm(channel);
  const updateMutation = useUpdateChannelMutation(channel);
  const deleteMutation = useDeleteChannelMutation(channel);
  return (
    <EditorScreen
      title={t('channels.editTitle')}
      form={form}
      isDeleting={deleteMutation.isPending}
      onSave={(values) =>
        updateMutation.mutateAsync(buildChannelRequest(values, community.channels))
      }
    >
      <ChannelFields control={form.control} community={community} />
      <Card title={t('channels.overrides.title')}>
        {community.roles.map((role) => (
          <OverrideSummaryRow key={role.id} channel={channel} role={role} />
        ))}
      </Card>
      <Card>
        <DestructiveRow
          icon={TrashIcon}
          title={t('channels.deleteAction')}
          confirmation={{
            title: t('channels.deleteTitle', { name: channel.name }),
            message: t('channels.deleteMessage'),
            confirmLabel: t('common.delete'),
          }}
          isPending={deleteMutation.isPending}
          onConfirm={deleteMutation.mutate}
        />
      </Card>
    </EditorScreen>
  );
}

function OverrideSummaryRow({ channel, role }: { channel: Channel; role: Role }): ReactNode {
  const { t } = useTranslation();
  const { allow, deny } = getOverride(channel, role.id);
  const summary = t('channels.overrides.count', { count: allow.length + deny.length });
  if (!role.isBelowViewer) {
    return <SettingsRow title={role.name} description={t('roles.locked')} value={summary} />;
  }
  return (
    <SettingsRow
      title={role.name}
      value={summary}
      onPress={() =>
        router.push(
          `/communities/${channel.communityId}/settings/channels/${channel.id}/overrides/${role.id}`,
        )
      }
    />
  );
}
