import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { TextChannelRow } from '@/features/channels/list/TextChannelRow';
import { VoiceChannelRow } from '@/features/channels/list/VoiceChannelRow';
import { matchesQuery } from '@/lib/text';

import { NameMatchSection } from './NameMatchSection';
import { PeopleMatches } from './PeopleMatches';
import { SearchScreen } from './SearchScreen';

export function CommunitySearchScreen({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const { id: communityId, channels } = community;
  return (
    <SearchScreen
      target={{ communityId }}
      targetName={community.name}
      introduction={t('search.introduction.community')}
      renderNameMatches={(text) => (
        <>
          <NameMatchSection
            title={t('search.sections.channels')}
            items={channels.filter(({ name }) => matchesQuery(`#${name}`, text))}
            renderItem={(channel) =>
              channel.kind === 'text' ? (
                <TextChannelRow channel={channel} />
              ) : (
                <VoiceChannelRow channel={channel} />
              )
            }
          />
          <PeopleMatches target={{ communityId }} text={text} />
        </>
      )}
    />
  );
}
