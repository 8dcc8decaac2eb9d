import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { GavelIcon } from 'phosphor-react-native/src/icons/Gavel';
import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ShieldStarIcon } from 'phosphor-react-native/src/icons/ShieldStar';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditAction, AuditEntry } from '@/api/generated';
import { Icon, type IconComponent } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { PagedCardList } from '@/features/connection/PagedCardList';
import { formatDay, formatTime } from '@/i18n/formatters';
import type { ColorName } from '@/theme/colors';

import { LogEntry } from './LogEntry';
import { useAuditLogQuery } from './moderationQueries';

const ACTION_ICONS: Record<AuditAction, [IconComponent, ColorName?]> = {
  community_rename: [PencilSimpleIcon],
  community_icon_update: [PencilSimpleIcon],
  ownership_transfer: [CrownIcon, 'warningText'],
  channel_create: [HashIcon],
  channel_update: [HashIcon],
  channel_reorder: [HashIcon],
  category_rename: [HashIcon],
  channel_delete: [HashIcon, 'dangerText'],
  channel_override_update: [HashIcon],
  role_create: [ShieldStarIcon],
  role_update: [ShieldStarIcon],
  role_move: [ShieldStarIcon],
  role_delete: [ShieldStarIcon, 'dangerText'],
  role_assign: [ShieldStarIcon],
  role_unassign: [ShieldStarIcon],
  invite_revoke: [LinkBreakIcon],
  member_timeout: [TimerIcon, 'warningText'],
  member_timeout_remove: [TimerIcon],
  member_kick: [UserMinusIcon, 'dangerText'],
  member_ban: [GavelIcon, 'dangerText'],
  member_unban: [GavelIcon],
  member_messages_view: [EyeIcon],
  message_delete: [TrashIcon, 'dangerText'],
  report_dismiss: [FlagIcon],
};

export function AuditLogScreen({ communityId }: { communityId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useAuditLogQuery(communityId);
  return (
    <Screen>
      <ScreenHeader title={t('moderation.auditLog.title')} />
      <ConnectionBanner />
      <PagedCardList
        query={query}
        getItemKey={(entry) => entry.id}
        renderItem={(entry) => <AuditLogItem entry={entry} />}
        emptyState={
          <StateView
            icon={ClockCounterClockwiseIcon}
            title={t('moderation.auditLog.emptyTitle')}
            description={t('moderation.auditLog.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}

function AuditLogItem({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const [icon, color = 'textMuted'] = ACTION_ICONS[entry.action];
  return (
    <LogEntry
      user={entry.actor}
      summary={t(`moderation.auditLog.actions.${entry.action}`, {
        target: entry.targetUser?.displayName ?? t('common.unknownUser'),
        subject: entry.subjectName,
      })}
      reason={entry.reason}
      footnote={`${formatDay(entry.createdAt)} · ${formatTime(entry.createdAt)}`}
      trailing={<Icon icon={icon} color={color} />}
    />
  );
}
