import { without } from 'es-toolkit/array';

import type { Channel, ChannelKind, ChannelOverride, Permission } from '@/api/generated';

export type OverrideState = 'deny' | 'inherit' | 'allow';

export const OVERRIDABLE_PERMISSIONS: Record<ChannelKind, Permission[]> = {
  text: ['view_channel', 'send_messages', 'attach_files', 'manage_messages', 'manage_channels'],
  voice: ['view_channel', 'connect', 'speak', 'video', 'share_screen', 'manage_channels'],
};

export function getOverride(channel: Channel, roleId: string): ChannelOverride {
  return (
    channel.overrides.find((override) => override.roleId === roleId) ?? {
      roleId,
      allow: [],
      deny: [],
    }
  );
}

export function getOverrideState(override: ChannelOverride, permission: Permission): OverrideState {
  if (override.allow.includes(permission)) return 'allow';
  return override.deny.includes(permission) ? 'deny' : 'inherit';
}

export function setOverrideState(
  override: ChannelOverride,
  permission: Permission,
  state: OverrideState,
): ChannelOverride {
  const inherited = {
    ...override,
    allow: without(override.allow, permission),
    deny: without(override.deny, permission),
  };
  return state === 'inherit'
    ? inherited
    : { ...inherited, [state]: [...inherited[state], permission] };
}
