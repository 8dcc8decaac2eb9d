import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommunitySummary, Invite, InviteExpiry, InviteLimits } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { formatNumber } from '@/i18n/formatters';

import { InviteCode } from './InviteCode';
import { useSaveInviteMutation } from './inviteQueries';
import { shareInviteLink } from './inviteSharing';

const EXPIRIES: InviteExpiry[] = ['thirty_minutes', 'one_day', 'seven_days', 'never'];
const USE_LIMITS = [1, 5, 25, 100, null];
const DEFAULT_LIMITS: InviteLimits = { expiry: 'seven_days', maxUses: 25 };

type InviteEditorProps = { community: CommunitySummary };

/** Each opening creates an invite. Changing a limit updates that invite and keeps its code. */
export function InviteSheet({
  community,
  ...controlProps
}: InviteEditorProps & SheetControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('invites.sheetTitle', { name: community.name })} {...controlProps}>
      <InviteEditor community={community} />
    </Sheet>
  );
}

function InviteEditor({ community }: InviteEditorProps): ReactNode {
  const { t } = useTranslation();
  const [saved, setSaved] = useState<{ invite?: Invite; limits: InviteLimits }>({
    limits: DEFAULT_LIMITS,
  });
  const { mutate, isPending, variables, error } = useSaveInviteMutation(community.id);
  const { limits } = isPending ? variables : saved;
  const { invite } = saved;

  function saveInvite(changes: Partial<InviteLimits> = {}): void {
    // A change during the first request would create a second invite.
    if (isPending && !invite) return;
    const newLimits = { ...limits, ...changes };
    mutate(
      { inviteId: invite?.id, limits: newLimits },
      { onSuccess: (savedInvite) => setSaved({ invite: savedInvite, limits: newLimits }) },
    );
  }

  const createInitialInvite = useEffectEvent(saveInvite);
  useEffect(() => createInitialInvite(), []);

  if (error && !invite) {
    return (
      <>
        <InlineError message={getErrorMessage(error)} />
        <Button label={t('common.retry')} variant="soft" onPress={saveInvite} />
      </>
    );
  }
  return (
    <>
      <InviteCode invite={invite} />
      <SegmentedControl
        label={t('invites.expiryLabel')}
        options={EXPIRIES.map((value) => ({ value, label: t(`invites.expiries.${value}`) }))}
        value={limits.expiry}
        onChange={(expiry) => saveInvite({ expiry })}
      />
      <SegmentedControl
        label={t('invites.maxUsesLabel')}
        options={USE_LIMITS.map((value) => ({
          value,
          label: value === null ? t('invites.noLimit') : formatNumber(value),
        }))}
        value={limits.maxUses}
        onChange={(maxUses) => saveInvite({ maxUses })}
      />
      <InlineError message={error && getErrorMessage(error)} />
      <Button
        label={t('invites.share')}
        icon={ExportIcon}
        isLoading={isPending}
        onPress={() => invite && shareInviteLink(invite, community.name)}
      />
    </>
  );
}
