import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { getErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/getErrorMessage';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { ErrorState } from '@/features/connection/ErrorState';
import { radius, sizes, spacing } from '@/theme/metrics';

import { InvitePreviewCard } from './InvitePreviewCard';
import { useInvitePreviewQuery } from './inviteQueries';
import { setPendingInvite, usePendingInviteCode } from './pendingInvite';

/** Rendered once for the account. Shows the preview of an invite that arrived as a link. */
export function PendingInviteSheet(): ReactNode {
  const { t } = useTranslation();
  const pendingCode = usePendingInviteCode(useAccount().server);
  // Outlives `pendingCode`, for the closing animation.
  const [code, setCode] = useState(pendingCode);
  if (pendingCode !== null && pendingCode !== code) setCode(pendingCode);
  if (code === null) return null;
  return (
    <Sheet
      title={t('invites.previewTitle')}
      isOpen={pendingCode !== null}
      onClose={clearPendingInvite}
    >
      <PendingInvitePreview code={code} />
    </Sheet>
  );
}

function PendingInvitePreview({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { data: preview, error, refetch } = useInvitePreviewQuery(code);
  if (getErrorCode(error) === 'invalid_invite') {
    return (
      <StateView
        icon={LinkBreakIcon}
        tone="warning"
        title={getErrorMessage(error)}
        description={t('invites.askForAnother')}
      >
        <Button label={t('common.close')} variant="neutral" onPress={clearPendingInvite} />
      </StateView>
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (preview)
    return <InvitePreviewCard code={code} preview={preview} onJoined={clearPendingInvite} />;
  return (
    <Skeleton style={{ gap: spacing.lg }}>
      <SkeletonBlock width="100%" height={220} borderRadius={radius.xl} />
      <SkeletonBlock width="100%" height={sizes.control} borderRadius={radius.lg} />
    </Skeleton>
  );
}

function clearPendingInvite(): void {
  setPendingInvite(null);
}
