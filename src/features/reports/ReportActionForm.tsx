import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report, ReportAction, ReportActionRequest } from '@/api/generated';
import { Card } from '@/components/Card';
import { DestructiveRow } from '@/components/DestructiveRow';
import { SettingsRow } from '@/components/SettingsRow';
import { Spinner } from '@/components/Spinner';
import { SwitchRow } from '@/components/SwitchRow';
import { showErrorToast, showToast } from '@/components/toast';
import { confirmMessageDeletion } from '@/features/messages/confirmMessageDeletion';
import { type Sanction, SANCTIONS } from '@/features/moderation/moderationQueries';
import { SanctionForm } from '@/features/moderation/SanctionForm';
import { SanctionRow } from '@/features/moderation/SanctionRow';

import { useReportActionMutation } from './reportQueries';

type ReportActionFormProps = {
  report: Report;
  /** The sanction whose options replace the list. */
  sanction: Sanction | null;
  onSelectSanction: (sanction: Sanction | null) => void;
  onApplied: () => void;
};

/** Lists the report's available actions. */
export function ReportActionForm({
  report,
  sanction,
  onSelectSanction,
  onApplied,
}: ReportActionFormProps): ReactNode {
  const { t } = useTranslation();
  const { availableActions } = report;
  const canDeleteMessage = availableActions.includes('delete_message');
  const [deletesMessage, setDeletesMessage] = useState(canDeleteMessage);
  const { mutateAsync, isPending, variables } = useReportActionMutation(report);
  const pendingActions = isPending ? variables.actions : [];

  async function applyActions(request: ReportActionRequest): Promise<void> {
    await mutateAsync(request);
    showToast('success', t('reports.actioned'));
    onApplied();
  }

  async function deleteMessage(): Promise<void> {
    if (isPending || !(await confirmMessageDeletion())) return;
    await applyActions({ actions: ['delete_message'] }).catch(showErrorToast);
  }

  if (sanction) {
    const actions: ReportAction[] = deletesMessage ? [sanction, 'delete_message'] : [sanction];
    return (
      <SanctionForm
        sanction={sanction}
        onSubmit={(options) => applyActions({ ...options, actions })}
        onCancel={() => onSelectSanction(null)}
      >
        {canDeleteMessage && (
          <Card>
            <SwitchRow
              title={t('reports.alsoDeleteMessage')}
              isOn={deletesMessage}
              onChange={setDeletesMessage}
            />
          </Card>
        )}
      </SanctionForm>
    );
  }
  return (
    <Card>
      {canDeleteMessage && (
        <SettingsRow
          icon={TrashIcon}
          title={t('reports.deleteMessage')}
          description={t('reports.deleteMessageDescription')}
          isDestructive
          trailing={pendingActions.includes('delete_message') && <Spinner />}
          onPress={deleteMessage}
        />
      )}
      {SANCTIONS.filter((item) => availableActions.includes(item)).map((item) => (
        <SanctionRow
          key={item}
          sanction={item}
          hasDescription
          onPress={() => onSelectSanction(item)}
        />
      ))}
      {availableActions.includes('suspend') && (
        <DestructiveRow
          icon={ProhibitIcon}
          title={t('reports.suspend')}
          confirmation={{
            title: t('reports.suspendTitle', { name: report.targetUser.displayName }),
            message: t('reports.suspendMessage'),
            confirmLabel: t('reports.suspendConfirm'),
          }}
          isPending={pendingActions.includes('suspend')}
          onConfirm={() => applyActions({ actions: ['suspend'] }).catch(showErrorToast)}
        />
      )}
    </Card>
  );
}
