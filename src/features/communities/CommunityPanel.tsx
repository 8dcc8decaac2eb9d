import type { ReactNode } from 'react';

import type { CommunitySummary } from '@/api/generated';
import { ChannelList } from '@/features/channels/list/ChannelList';
import { ChannelListSkeleton } from '@/features/channels/list/ChannelListSkeleton';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryContent } from '@/features/connection/QueryContent';

import { CommunityHeader } from './CommunityHeader';
import { useCommunityQuery } from './communityQueries';

/** The Community view: what Home shows beside the rail when a community is selected. */
export function CommunityPanel({ summary }: { summary: CommunitySummary }): ReactNode {
  const query = useCommunityQuery(summary.id);
  return (
    <>
      <CommunityHeader summary={summary} community={query.data} />
      <ConnectionBanner />
      <QueryContent query={query} skeleton={<ChannelListSkeleton />}>
        {(community) => <ChannelList community={community} />}
      </QueryContent>
    </>
  );
}
