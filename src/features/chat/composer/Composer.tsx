import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SheetFrame } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ThemedTextInput } from '@/components/TextField';
import { AttachButton } from '@/features/attachments/composer/AttachButton';
import { DraftAttachmentStrip } from '@/features/attachments/composer/DraftAttachmentStrip';
import { RecordButton, VoiceRecorder } from '@/features/attachments/composer/VoiceRecorder';
import { EmojiPicker } from '@/features/emoji/EmojiPicker';
import { findMentionQuery } from '@/features/messages/mentions';
import { useDisclosure } from '@/hooks/useDisclosure';
import { sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { useChat } from '../ChatContext';
import type { MentionSuggestion } from '../ChatScope';
import { ComposerTargetBar } from './ComposerTargetBar';
import { LengthNotice } from './LengthNotice';
import { MentionSuggestions } from './MentionSuggestions';
import { useComposer } from './useComposer';
import { useCursorIndex } from './useCursorIndex';

export function Composer(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { id: scopeId, placeholder, canAttachFiles } = useChat().scope;
  const composer = useComposer();
  const { text, mentionsByLabel } = composer.content;
  const inputRef = useRef<TextInput>(null);
  const emojiSheet = useDisclosure();
  const recorder = useDisclosure();
  const canAttach = canAttachFiles && !composer.isEditing;
  const editedMessageId = composer.isEditing ? composer.targetId : undefined;
  const [cursorIndex, setCursorIndex] = useCursorIndex(text, editedMessageId);
  const mentionQuery = findMentionQuery(text, cursorIndex);

  useEffect(() => {
    if (composer.targetId) inputRef.current?.focus();
  }, [composer.targetId]);

  function replaceUpToCursor(startIndex: number, replacement: string): void {
    composer.updateContent({
      text: text.slice(0, startIndex) + replacement + text.slice(cursorIndex),
    });
    setCursorIndex(startIndex + replacement.length);
  }

  function addMention({ label, mention }: MentionSuggestion): void {
    composer.updateContent({ mentionsByLabel: { ...mentionsByLabel, [label]: mention } });
  }

  if (recorder.isOpen) {
    return (
      <View style={styles.composer}>
        <ComposerTargetBar />
        <VoiceRecorder onSend={composer.sendVoiceMessage} onClose={recorder.close} />
      </View>
    );
  }
  return (
    <View style={styles.composer}>
      {mentionQuery && (
        <MentionSuggestions
          query={mentionQuery}
          onTypedInFull={addMention}
          onSelect={(suggestion) => {
            addMention(suggestion);
            replaceUpToCursor(mentionQuery.startIndex, `${suggestion.label} `);
            inputRef.current?.focus();
          }}
        />
      )}
      <ComposerTargetBar />
      {!composer.isEditing && <DraftAttachmentStrip scopeId={scopeId} />}
      <LengthNotice characterCount={composer.characterCount} />
      <View style={styles.controls}>
        {canAttach && <AttachButton scopeId={scopeId} />}
        <View style={styles.field}>
          {/* An input's own placeholder would wrap when the name in it is long. */}
          {text === '' && (
            <Text aria-hidden color="textMuted" numberOfLines={1} style={styles.placeholder}>
              {placeholder}
            </Text>
          )}
          <ThemedTextInput
            ref={inputRef}
            aria-label={placeholder}
            value={text}
            onChangeText={(newText) => composer.updateContent({ text: newText })}
            onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
            multiline
            style={styles.input}
          />
          <IconButton
            icon={SmileyIcon}
            label={t('chat.insertEmoji')}
            color="textMuted"
            onPress={emojiSheet.open}
          />
        </View>
        {canAttach && composer.isEmpty ? (
          <RecordButton onStart={recorder.open} />
        ) : (
          <IconButton
            icon={composer.isEditing ? CheckIcon : ArrowUpIcon}
            label={t(composer.isEditing ? 'chat.saveEdit' : 'chat.send')}
            variant={composer.canSubmit ? 'primary' : 'subtle'}
            circleSize={sizes.touchTarget}
            isDisabled={!composer.canSubmit}
            onPress={composer.submit}
          />
        )}
      </View>
      <SheetFrame isOpen={emojiSheet.isOpen} onClose={emojiSheet.close} height="75%">
        <EmojiPicker
          onSelect={(emoji) => {
            replaceUpToCursor(cursorIndex, emoji);
            emojiSheet.close();
          }}
        />
      </SheetFrame>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  composer: { gap: 6, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceCard,
  },
  input: { maxHeight: 140, alignSelf: 'center' },
  placeholder: {
    position: 'absolute',
    left: spacing.lg,
    right: sizes.touchTarget,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
}));
