import { range } from 'es-toolkit/math';
import { FilesIcon } from 'phosphor-react-native/src/icons/Files';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AttachmentCategory } from '@/api/generated';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { TopTabs } from '@/components/TopTabs';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryContent } from '@/features/connection/QueryContent';
import { navigateBack } from '@/lib/navigation';

import { getRowTileSize, TILE_GAP } from '../display/mediaLayout';
import { COLUMN_COUNT, SharedAttachmentList } from './SharedAttachmentList';
import { useSharedAttachmentsQuery } from './useSharedAttachmentsQuery';
import { useVisibleAttachmentPages } from './useVisibleAttachmentPages';

const CATEGORIES: AttachmentCategory[] = ['media', 'files', 'voice'];
const EMPTY_STATE_ICONS = { media: ImagesIcon, files: FilesIcon, voice: MicrophoneIcon };

export function SharedMediaScreen({ scopeId }: { scopeId: string }): ReactNode {
  const { t } = useTranslation();
  const [category, setCategory] = useState<AttachmentCategory>('media');
  const query = useSharedAttachmentsQuery(scopeId, category);
  const visiblePages = useVisibleAttachmentPages(scopeId, category, query);
  return (
    <Screen>
      <ScreenHeader title={t('attachments.shared.title')} />
      <TopTabs
        tabs={CATEGORIES.map((key) => ({ key, label: t(`attachments.shared.${key}.tab`) }))}
        selectedKey={category}
        onSelect={setCategory}
      />
      <ConnectionBanner />
      <QueryContent
        query={{ data: visiblePages, error: query.error, refetch: query.refetch }}
        skeleton={category === 'media' ? <GridSkeleton /> : undefined}
      >
        {(pages) =>
          pages.flat().length > 0 ? (
            <SharedAttachmentList
              key={category}
              scopeId={scopeId}
              isGrid={category === 'media'}
              pages={pages}
              query={query}
            />
          ) : (
            <StateView
              icon={EMPTY_STATE_ICONS[category]}
              title={t(`attachments.shared.${category}.emptyTitle`)}
              description={t(`attachments.shared.${category}.emptyDescription`)}
            >
              <Button
                label={t('attachments.shared.backToChat')}
                variant="soft"
                onPress={navigateBack}
              />
            </StateView>
          )
        }
      </QueryContent>
    </Screen>
  );
}

function GridSkeleton(): ReactNode {
  const tileSize = getRowTileSize(COLUMN_COUNT, useWindowDimensions().width);
  return (
    <Skeleton>
      {range(4).map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { opacity: 1 - rowIndex * 0.22 }]}>
          {range(COLUMN_COUNT).map((columnIndex) => (
            <SkeletonBlock key={columnIndex} {...tileSize} borderRadius={0} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingTop: TILE_GAP },
});
