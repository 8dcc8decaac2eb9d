import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { PageDirection } from '@/features/messages/messagePaging';
import { sizes, spacing } from '@/theme/metrics';

import type { Paging } from './useMessageWindow';

type PageLoaderProps = { direction: PageDirection; paging: Paging };

export function PageLoader({ direction, paging }: PageLoaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.loader}>
      {paging.failedDirection === direction ? (
        <>
          <Text variant="footnote" color="textMuted">
            {t('chat.loadMoreFailed')}
          </Text>
          <TextButton
            label={t('common.retry')}
            variant="footnote"
            onPress={() => paging.loadPage(direction)}
          />
        </>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loader: {
    minHeight: sizes.header,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
