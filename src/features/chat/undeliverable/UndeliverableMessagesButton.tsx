import { setStringAsync } from 'expo-clipboard';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { PaperclipIcon } from 'phosphor-react-native/src/icons/Paperclip';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconLabel } from '@/components/IconLabel';
import { Sheet, SheetDescription } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { confirmUnsentMessageDeletion } from '@/features/messages/confirmUnsentMessageDeletion';
import { useDisclosure } from '@/hooks/useDisclosure';
import { spacing } from '@/theme/metrics';

import { type UndeliverableMessage, useUndeliverableMessages } from './useUndeliverableMessages';

/** Opens what the user wrote in chats that they have lost. Hidden while there is nothing. */
export function UndeliverableMessagesButton(): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const messages = useUndeliverableMessages();
  if (sheet.isOpen && messages.length === 0) sheet.close();
  return (
    <>
      {messages.length > 0 && (
        <Button
          label={t('chat.undeliverable.count', { count: messages.length })}
          icon={WarningCircleIcon}
          variant="dangerSoft"
          isCompact
          onPress={sheet.open}
          style={styles.button}
        />
      )}
      <Sheet title={t('chat.undeliverable.title')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <SheetDescription>{t('chat.undeliverable.description')}</SheetDescription>
        <Card>
          {messages.map((message) => (
            <UndeliverableMessageRow key={message.id} {...message} />
          ))}
        </Card>
      </Sheet>
    </>
  );
}

function UndeliverableMessageRow({ text, attachments, remove }: UndeliverableMessage): ReactNode {
  const { t } = useTranslation();
  const hasText = text !== '';

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast('success', t('chat.copied'));
  }

  async function confirmDeletion(): Promise<void> {
    if (await confirmUnsentMessageDeletion()) remove();
  }

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        {hasText && <Text numberOfLines={6}>{text}</Text>}
        {attachments.map(({ id, name }) => (
          <IconLabel key={id} icon={PaperclipIcon} text={name} />
        ))}
      </View>
      {hasText && (
        <IconButton
          icon={CopyIcon}
          label={t('chat.actions.copy')}
          variant="soft"
          onPress={copyText}
        />
      )}
      <IconButton
        icon={TrashIcon}
        label={t('common.delete')}
        variant="dangerSoft"
        onPress={confirmDeletion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: 14, marginVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  content: { flex: 1, gap: spacing.xxs, padding: 14 },
});
