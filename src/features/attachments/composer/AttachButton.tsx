import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { PaperclipIcon } from 'phosphor-react-native/src/icons/Paperclip';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/account/Account';
import { type IconComponent, IconTile } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { formatFileSize } from '../formatFileSize';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  pickDraftAttachments,
} from './draftAttachments';
import type { PickerKind } from './pickFiles';

const PICKERS: { kind: PickerKind; icon: IconComponent }[] = [
  { kind: 'library', icon: ImagesIcon },
  { kind: 'camera', icon: CameraIcon },
  { kind: 'videoCamera', icon: VideoCameraIcon },
  { kind: 'files', icon: PaperclipIcon },
];

/** The composer's "+" button and its sheet. */
export function AttachButton({ scopeId }: { scopeId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const account = useAccount();
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        icon={PlusIcon}
        label={t('attachments.add')}
        variant="subtle"
        circleSize={sizes.touchTarget}
        onPress={sheet.open}
      />
      <Sheet title={t('attachments.sheetTitle')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <View style={styles.pickers}>
          {PICKERS.map(({ kind, icon }) => (
            <Touchable
              key={kind}
              feedback="highlight"
              onPress={() => {
                sheet.close();
                void pickDraftAttachments(account, scopeId, kind);
              }}
              style={styles.picker}
            >
              <IconTile icon={icon} size={sizes.touchTarget} />
              <Text variant="footnote" font="semibold">
                {t(`attachments.${kind}`)}
              </Text>
            </Touchable>
          ))}
        </View>
        <Text variant="footnote" color="textMuted" isCentered>
          {t('attachments.limits', {
            maxCount: MAX_ATTACHMENT_COUNT,
            limit: formatFileSize(MAX_ATTACHMENT_BYTES),
          })}
        </Text>
      </Sheet>
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  picker: {
    minWidth: '22%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
}));
