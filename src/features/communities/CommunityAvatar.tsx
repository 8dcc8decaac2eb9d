import type { ReactNode } from 'react';

import { useAccount } from '@/account/Account';
import { resolveServerUrl } from '@/account/Server';
import type { CommunitySummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';

type CommunityAvatarProps = {
  community: Pick<CommunitySummary, 'id' | 'name' | 'iconUrl'>;
  size: number;
};

export function CommunityAvatar({ community, size }: CommunityAvatarProps): ReactNode {
  const { server } = useAccount();
  const { id, name, iconUrl } = community;
  const imageUrl = iconUrl && resolveServerUrl(server, iconUrl);
  return <Avatar id={id} name={name} imageUrl={imageUrl} size={size} shape="squircle" />;
}
