import { sumBy } from 'es-toolkit/math';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Attachment } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { formatFileSize } from '../formatFileSize';
import { useSentByteCount } from '../uploads';

type UploadProgressProps = { attachments: Attachment[]; onCancel: () => void };

export function UploadProgress({ attachments, onCancel }: UploadProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const sentByteCount = useSentByteCount(attachments);
  const totalByteCount = sumBy(attachments, ({ size }) => size);
  const percent = Math.floor((100 * sentByteCount) / Math.max(1, totalByteCount));
  return (
    <View style={styles.card}>
      <View style={styles.progress}>
        <Text variant="caption" color="textMuted">
          {sentByteCount === 0
            ? t('attachments.waitingToUpload')
            : t('attachments.uploadProgress', {
                sent: formatFileSize(sentByteCount),
                total: formatFileSize(totalByteCount),
              })}
        </Text>
        <View
          role="progressbar"
          aria-label={t('attachments.uploading')}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <IconButton
        icon={XIcon}
        label={t('attachments.cancelUpload')}
        variant="neutral"
        circleSize={26}
        onPress={onCancel}
      />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
  progress: { flex: 1, gap: 6, paddingVertical: spacing.sm },
  track: { overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.divider },
  fill: { height: 4, backgroundColor: colors.primaryText },
}));
