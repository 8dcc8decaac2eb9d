import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import type { ReactNode } from 'react';

import type { Channel } from '@/api/generated';
import { Icon, type IconComponent } from '@/components/Icon';
import type { ColorName } from '@/theme/colors';

type ChannelIconProps = { channel: Channel; color?: ColorName; size?: number };

export function ChannelIcon({ channel, color = 'textMuted', size }: ChannelIconProps): ReactNode {
  return <Icon icon={getChannelGlyph(channel)} color={color} size={size} />;
}

export function getChannelGlyph({ kind, isPrivate }: Channel): IconComponent {
  if (kind === 'voice') return SpeakerHighIcon;
  return isPrivate ? LockSimpleIcon : HashIcon;
}
