import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { CardListSkeleton } from '@/features/connection/PagedCardList';
import { QueryContent } from '@/features/connection/QueryContent';
import { MessageResultList } from '@/features/message-results/MessageResultList';
import { useUnblockedResults } from '@/features/message-results/messageResults';
import { useScopeDetails } from '@/features/scopes/useScopeDetails';
import { navigateBack } from '@/lib/navigation';

import { usePinsQuery } from './pinQueries';
import { PinRow } from './PinRow';

export function PinsScreen({ scopeId }: { scopeId: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePinsQuery(scopeId);
  const pins = useUnblockedResults(query.data);
  const { communityId, channel } = useScopeDetails(scopeId);
  const canPin = !communityId || Boolean(channel?.permissions.includes('manage_messages'));
  return (
    <Screen>
      <ScreenHeader title={t('pins.title')} />
      <ConnectionBanner />
      <QueryContent query={query} skeleton={<CardListSkeleton />}>
        {() =>
          pins.length === 0 ? (
            <StateView
              icon={PushPinIcon}
              title={t('pins.emptyTitle')}
              description={t(canPin ? 'pins.emptyDescription' : 'pins.emptyReadOnlyDescription')}
            >
              <Button label={t('pins.backToChat')} variant="soft" onPress={navigateBack} />
            </StateView>
          ) : (
            <MessageResultList
              data={pins}
              renderItem={({ item }) => <PinRow message={item.message} canUnpin={canPin} />}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
