import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/account/Account';
import { IconTile } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { formatFileSize } from '../formatFileSize';
import { isLocalAttachment } from '../localAttachments';
import type { AttachmentViewProps } from './AttachmentViewProps';
import { exportAttachment } from './exportAttachment';
import { getFileIcon } from './getFileIcon';
import { getMenuTriggerProps } from './getMenuTriggerProps';

export function FileCard({ scopeId, attachment, onLongPress }: AttachmentViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const account = useAccount();
  const { name, mime, size } = attachment;
  const summary = (
    <>
      <IconTile icon={getFileIcon(mime)} size={36} />
      <View style={styles.text}>
        <Text variant="footnote" font="semibold" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatFileSize(size)}
        </Text>
      </View>
    </>
  );

  if (isLocalAttachment(attachment)) {
    return (
      <View style={styles.card}>
        <View style={styles.summary}>{summary}</View>
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={t('attachments.shareNamed', { name })}
        onPress={() => exportAttachment(account, scopeId, attachment, 'share')}
        {...getMenuTriggerProps(onLongPress)}
        style={styles.summary}
      >
        {summary}
      </Touchable>
      <IconButton
        icon={DownloadSimpleIcon}
        label={t('attachments.saveNamed', { name })}
        color="textMuted"
        onPress={() => exportAttachment(account, scopeId, attachment, 'save')}
      />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xxs,
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceCard,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  text: { flex: 1 },
}));
