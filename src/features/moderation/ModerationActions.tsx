import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { Spinner } from '@/components/Spinner';
import { showToast } from '@/components/toast';
import { useCommunityQuery } from '@/features/communities/communityQueries';
import { useMemberQuery } from '@/features/communities/memberQueries';
import { useUser } from '@/features/users/userQueries';
import { useIsBefore } from '@/hooks/useDeadline';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate, formatTime } from '@/i18n/formatters';

import {
  type MemberPath,
  type Sanction,
  type SanctionOptions,
  SANCTIONS,
  useRemoveTimeoutMutation,
  useSanctionMutation,
} from './moderationQueries';
import { SanctionForm } from './SanctionForm';
import { SanctionRow } from './SanctionRow';

type ModerationActionsProps = MemberPath & {
  /** Called after a kick or ban. */
  onRemoved?: () => void;
};

/** A card with the sanctions that the user may apply to a member. Without any, it is hidden. */
export function ModerationActions({ onRemoved, ...path }: ModerationActionsProps): ReactNode {
  const { t } = useTranslation();
  const permissions = useCommunityQuery(path.communityId).data?.permissions ?? [];
  const member = useMemberQuery(path.communityId, path.userId).data;
  const name = useUser(path.userId)?.displayName ?? member?.user.displayName;
  const timeoutUntil = useIsBefore(member?.timeoutUntil ?? null) ? member?.timeoutUntil : null;
  const sheet = useDisclosure();
  const [sanction, setSanction] = useState<Sanction>('timeout');
  const sanctionMutation = useSanctionMutation(path, sanction);
  const permittedSanctions = SANCTIONS.filter((item) => permissions.includes(item));

  function openForm(selectedSanction: Sanction): void {
    setSanction(selectedSanction);
    sheet.open();
  }

  async function applySanction(options: SanctionOptions): Promise<void> {
    await sanctionMutation.mutateAsync(options);
    showToast('success', t(`moderation.sanctions.${sanction}.done`, { name }));
    sheet.close();
    if (sanction !== 'timeout') onRemoved?.();
  }

  return (
    <>
      {member?.isBelowViewer && permittedSanctions.length > 0 && (
        <Card title={t('moderation.title')}>
          {permittedSanctions.map((item) =>
            item === 'timeout' && timeoutUntil ? (
              <EndTimeoutRow key={item} path={path} timeoutUntil={timeoutUntil} />
            ) : (
              <SanctionRow key={item} sanction={item} onPress={() => openForm(item)} />
            ),
          )}
        </Card>
      )}
      <Sheet
        title={t(`moderation.sanctions.${sanction}.title`, { name })}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <SanctionForm sanction={sanction} onSubmit={applySanction} onCancel={sheet.close} />
      </Sheet>
    </>
  );
}

type EndTimeoutRowProps = { path: MemberPath; timeoutUntil: string };

function EndTimeoutRow({ path, timeoutUntil }: EndTimeoutRowProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useRemoveTimeoutMutation(path);
  return (
    <SettingsRow
      icon={TimerIcon}
      title={t('moderation.endTimeout')}
      description={t('moderation.timedOutUntil', {
        date: formatDate(timeoutUntil),
        time: formatTime(timeoutUntil),
      })}
      trailing={isPending && <Spinner />}
      onPress={mutate}
    />
  );
}
