import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { getErrorCode, isConnectionError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/getErrorMessage';
import { Button } from '@/components/Button';
import { StateView } from '@/components/StateView';

type ErrorStateProps = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const serverName = useAccount().server.name;
  const isOffline = isConnectionError(error);
  return (
    <StateView
      icon={isOffline ? CloudSlashIcon : WarningIcon}
      tone="warning"
      title={isOffline ? t('common.unreachableTitle', { serverName }) : t('common.loadFailedTitle')}
      description={
        getErrorCode(error) === 'network'
          ? t('common.unreachableDescription')
          : getErrorMessage(error)
      }
    >
      <Button
        label={t('common.retry')}
        icon={ArrowClockwiseIcon}
        variant="soft"
        onPress={onRetry}
      />
    </StateView>
  );
}
