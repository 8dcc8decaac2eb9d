import type { Href } from 'expo-router';

import type { Channel } from '@/api/generated';

/** With `sequenceNumber`, the chat opens at that message and highlights it. */
export function getChannelHref(
  communityId: string,
  channelId: string,
  sequenceNumber?: number,
): Href {
  return {
    pathname: '/communities/[communityId]/channels/[channelId]',
    params: { communityId, channelId, ...(sequenceNumber && { sequenceNumber }) },
  };
}

export function getChannelSettingsHref({ communityId, id }: Channel): Href {
  return `/communities/${communityId}/settings/channels/${id}`;
}
