import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { Card } from '@/components/Card';
import { RadioRow } from '@/components/SettingsRow';
import { EditorScreen } from '@/features/communities/settings/EditorScreen';

import { useCreateChannelMutation } from '../channelMutations';
import { ChannelFields } from './ChannelFields';
import { buildChannelRequest, useChannelForm } from './channelForm';

const KIND_OPTIONS = [
  { kind: 'text', icon: HashIcon },
  { kind: 'voice', icon: SpeakerHighIcon },
] as const;

export function NewChannelScreen({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const form = useChannelForm();
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  const createMutation = useCreateChannelMutation(community.id);
  return (
    <EditorScreen
      title={t('channels.newTitle')}
      form={form}
      onSave={(values) =>
        createMutation.mutateAsync(buildChannelRequest(values, community.channels))
      }
    >
      <Card>
        {KIND_OPTIONS.map(({ kind, icon }) => (
          <RadioRow
            key={kind}
            icon={icon}
            title={t(`channels.kinds.${kind}.title`)}
            description={t(`channels.kinds.${kind}.description`)}
            isSelected={kindField.value === kind}
            onSelect={() => kindField.onChange(kind)}
          />
        ))}
      </Card>
      <ChannelFields control={form.control} community={community} />
    </EditorScreen>
  );
}
