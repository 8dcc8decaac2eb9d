import type { Community } from '@/api/generated';
import { createRequiredContext } from '@/lib/createRequiredContext';

/** The community of the open channel, for the rows of its chat. */
export const [CommunityContext, useChatCommunity] =
  createRequiredContext<Community>('CommunityContext');
