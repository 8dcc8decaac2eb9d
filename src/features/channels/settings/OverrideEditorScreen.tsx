import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel, Permission, Role } from '@/api/generated';
import { Card } from '@/components/Card';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';

import { useSetOverrideMutation } from '../channelMutations';
import {
  getOverride,
  getOverrideState,
  OVERRIDABLE_PERMISSIONS,
  setOverrideState,
} from '../channelOverrides';
import { OverrideControl } from './OverrideControl';

type OverrideEditorScreenProps = { channel: Channel; role: Role };

/** Each choice is saved as soon as it is made. */
export function OverrideEditorScreen({ channel, role }: OverrideEditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const overrideMutation = useSetOverrideMutation(channel);
  const override = overrideMutation.isPending
    ? overrideMutation.variables
    : getOverride(channel, role.id);

  function renderPermission(permission: Permission): ReactNode {
    const title = t(`roles.permissions.${permission}.title`);
    const isHeld = channel.permissions.includes(permission);
    return (
      <SettingsRow
        key={permission}
        title={title}
        description={t(isHeld ? `roles.permissions.${permission}.description` : 'roles.notHeld')}
        trailing={
          <OverrideControl
            label={title}
            value={getOverrideState(override, permission)}
            isDisabled={!isHeld}
            onChange={(state) =>
              overrideMutation.mutate(setOverrideState(override, permission, state))
            }
          />
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(`channels.overrides.editorTitle.${channel.kind}`, {
          role: role.name,
          channel: channel.name,
        })}
      />
      <ConnectionBanner />
      <ScreenScrollView>
        <Text variant="footnote" color="textMuted">
          {t('channels.overrides.description')}
        </Text>
        <Card>{OVERRIDABLE_PERMISSIONS[channel.kind].map(renderPermission)}</Card>
      </ScreenScrollView>
    </Screen>
  );
}
