import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { FileZipIcon } from 'phosphor-react-native/src/icons/FileZip';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DataExportStatus } from '@/api/generated';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Spinner } from '@/components/Spinner';
import { StateView } from '@/components/StateView';
import { formatFileSize } from '@/features/attachments/formatFileSize';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryContent } from '@/features/connection/QueryContent';
import { formatDate } from '@/i18n/formatters';
import { radius, sizes, spacing } from '@/theme/metrics';

import {
  useDataExportQuery,
  useDownloadDataExportMutation,
  useRequestDataExportMutation,
} from './dataExportQueries';

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDataExportQuery();
  return (
    <Screen>
      <ScreenHeader title={t('accountSettings.dataExport.title')} />
      <ConnectionBanner />
      <QueryContent query={query} skeleton={<DataExportSkeleton />}>
        {(status) => <DataExportState {...status} />}
      </QueryContent>
    </Screen>
  );
}

function DataExportState({ dataExport }: DataExportStatus): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'accountSettings.dataExport' });
  const requestMutation = useRequestDataExportMutation();
  const downloadMutation = useDownloadDataExportMutation();
  const requestProps = { isLoading: requestMutation.isPending, onPress: requestMutation.mutate };

  if (!dataExport) {
    return (
      <StateView icon={FileZipIcon} title={t('emptyTitle')} description={t('emptyDescription')}>
        <Button label={t('request')} {...requestProps} />
      </StateView>
    );
  }
  if (dataExport.state === 'pending') {
    return (
      <StateView
        icon={HourglassMediumIcon}
        title={t('pendingTitle')}
        description={t('pendingDescription')}
      >
        <Spinner />
      </StateView>
    );
  }
  return (
    <StateView
      icon={CheckCircleIcon}
      tone="success"
      title={t('readyTitle')}
      description={t('readyDescription', {
        requestDate: formatDate(dataExport.requestedAt),
        expiryDate: formatDate(dataExport.expiresAt),
      })}
    >
      <Button
        label={t('download', { size: formatFileSize(dataExport.byteCount ?? 0) })}
        icon={DownloadSimpleIcon}
        isLoading={downloadMutation.isPending}
        onPress={downloadMutation.mutate}
      />
      <Button label={t('requestAgain')} variant="soft" {...requestProps} />
    </StateView>
  );
}

function DataExportSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={72} height={72} borderRadius={radius.xl} />
      <SkeletonBlock width="50%" height={18} />
      <SkeletonBlock width="70%" height={12} />
      <SkeletonBlock width="45%" height={sizes.control} borderRadius={radius.lg} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
