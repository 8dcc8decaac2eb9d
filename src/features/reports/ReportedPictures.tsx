import { Image } from 'expo-image';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/getErrorMessage';
import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { radius, spacing } from '@/theme/metrics';

import { useReportThumbnailsQuery } from './reportQueries';

type ReportedPicturesProps = { reportId: string; count: number };

/** The pictures may be disturbing, so they stay hidden until the reviewer asks for them. */
export function ReportedPictures({ reportId, count }: ReportedPicturesProps): ReactNode {
  const { t } = useTranslation();
  const { data: uris, error, isFetching, refetch } = useReportThumbnailsQuery(reportId);
  if (count === 0) return null;
  if (!uris) {
    return (
      <>
        <Button
          label={t('reports.showPictures', { count })}
          icon={EyeIcon}
          variant="neutral"
          isCompact
          isLoading={isFetching}
          onPress={refetch}
          style={styles.button}
        />
        <InlineError message={error && getErrorMessage(error)} />
      </>
    );
  }
  return uris.map((uri, index) => (
    <Image
      key={index}
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      contentPosition="left"
      accessibilityLabel={t('reports.picture')}
      style={styles.picture}
    />
  ));
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: spacing.xs },
  picture: {
    width: '100%',
    aspectRatio: 4 / 3,
    marginVertical: spacing.xs,
    borderRadius: radius.sm,
  },
});
