import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Channel, Report } from '@/api/generated';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { Text } from '@/components/Text';
import { MessageLink } from '@/features/moderation/MessageLink';
import { UnformattedText } from '@/features/moderation/UnformattedText';
import { formatTimeAgo } from '@/i18n/formatters';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { AttachmentNames, ReportedContent } from './ReportedContent';
import { ReportedPictures } from './ReportedPictures';
import { useDismissReportMutation } from './reportQueries';

type ReportCardProps = {
  report: Report;
  /** Undefined outside a community, and once the channel is deleted. */
  channel: Channel | undefined;
  onTakeAction: () => void;
};

export function ReportCard({ report, channel, onTakeAction }: ReportCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const dismissMutation = useDismissReportMutation(report);
  const isOpen = report.status === 'open';
  const hasActions = report.availableActions.length > 0;
  return (
    <View role="article" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.reason}>
          <Text variant="footnote" font="semibold" color="dangerText">
            {t(`reports.reasons.${report.reason}`)}
          </Text>
        </View>
        <View style={styles.source}>
          {channel ? (
            <MessageLink channel={channel} sequenceNumber={report.sequenceNumber} />
          ) : (
            <Text variant="footnote" color="textMuted" numberOfLines={1}>
              {t(`reports.sources.${report.source}`)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textMuted">
          {formatTimeAgo(report.createdAt)}
        </Text>
      </View>
      <ReportedContent user={report.targetUser}>
        <ReportEvidence report={report} />
      </ReportedContent>
      <Text variant="footnote" color="textMuted">
        {t(report.note ? 'reports.reportedByWithNote' : 'reports.reportedBy', {
          name: report.reporter.displayName,
          note: report.note,
        })}
      </Text>
      <View style={styles.row}>
        {isOpen ? (
          <Button
            label={t('reports.dismiss')}
            variant="neutral"
            isCompact
            isLoading={dismissMutation.isPending}
            onPress={dismissMutation.mutate}
            style={styles.button}
          />
        ) : (
          <ReportOutcome report={report} />
        )}
        {hasActions && (
          <Button
            label={t('reports.takeAction')}
            variant={isOpen ? 'soft' : 'neutral'}
            isCompact
            onPress={onTakeAction}
            style={isOpen && styles.button}
          />
        )}
      </View>
    </View>
  );
}

function ReportEvidence({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  if (report.source === 'profile')
    return (
      <Text variant="footnote" color="textMuted">
        @{report.targetUser.username}
      </Text>
    );
  if (!report.snapshot)
    return <IconLabel icon={ProhibitIcon} text={t('reports.snapshotUnavailable')} />;
  return (
    <>
      <UnformattedText body={report.snapshot.body} />
      <AttachmentNames names={report.snapshot.attachmentNames} />
      <ReportedPictures reportId={report.id} count={report.snapshot.thumbnailIds.length} />
      {report.sequenceNumber === null && (
        <IconLabel icon={ProhibitIcon} text={t('reports.originalDeleted')} />
      )}
    </>
  );
}

function ReportOutcome({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const isActioned = report.status === 'actioned';
  const actionLabels = report.appliedActions.map((action) => t(`reports.appliedActions.${action}`));
  return (
    <>
      <Icon
        icon={isActioned ? CheckCircleIcon : MinusCircleIcon}
        color={isActioned ? 'successText' : 'textMuted'}
        size={24}
        weight="fill"
      />
      <View style={styles.outcome}>
        <Text variant="footnote" font="semibold">
          {isActioned ? actionLabels.join(' · ') : t('reports.statuses.dismissed')}
        </Text>
        {report.reviewer && report.closedAt && (
          <Text variant="footnote" color="textMuted">
            {t('reports.closedBy', {
              name: report.reviewer.displayName,
              time: formatTimeAgo(report.closedAt),
            })}
          </Text>
        )}
      </View>
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  source: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  outcome: { flexGrow: 1, flexBasis: '50%' },
  button: { flexGrow: 1, minWidth: '48%', minHeight: 40 },
  reason: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: colors.dangerTint,
  },
}));
