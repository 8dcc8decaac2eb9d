import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActiveCallBar, JoinCallBar } from '@/features/calls/CallBar';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useSuppressScopeNotifications } from '@/features/notifications/delivery/openScope';
import { PermissionPrompt } from '@/features/notifications/PermissionPrompt';

import { ChatContext, createChatStore } from './ChatContext';
import type { ChatScope } from './ChatScope';
import { Composer } from './composer/Composer';
import { DisabledComposer } from './composer/DisabledComposer';
import { TypingIndicator } from './composer/TypingIndicator';
import { MessageHistory } from './list/MessageHistory';
import { ReactionSheets } from './reactions/ReactionSheets';

type ChatViewProps = {
  /** Every row rerenders when this object changes, so the caller memoizes it. */
  scope: ChatScope;
  /** The message to open at, instead of the first unread one. */
  targetSequenceNumber: number | null;
};

/** The messages and composer of any scope. It must be a direct child of `Screen`. */
export function ChatView({ scope, targetSequenceNumber }: ChatViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [store] = useState(createChatStore);
  const context = useMemo(() => ({ scope, store }), [scope, store]);
  useSuppressScopeNotifications(scope.id);

  useEffect(() => {
    if (targetSequenceNumber === null) return;
    store.setState({ scrollRequest: { target: 'message', sequenceNumber: targetSequenceNumber } });
  }, [store, targetSequenceNumber]);

  return (
    <ChatContext value={context}>
      <ConnectionBanner />
      <ActiveCallBar />
      <JoinCallBar scopeId={scope.id} />
      <PermissionPrompt />
      {/* The keyboard covers the home indicator, so the offset takes that inset back. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.chat}
      >
        <View style={styles.chat}>
          <MessageHistory />
        </View>
        <View style={{ paddingBottom: insets.bottom }}>
          <View style={styles.status}>
            <View style={styles.typing}>
              <TypingIndicator />
            </View>
            {scope.composerNotice}
          </View>
          {scope.composerDisabledReason === null ? (
            <Composer />
          ) : (
            <DisabledComposer reason={scope.composerDisabledReason} />
          )}
        </View>
      </KeyboardAvoidingView>
      <ReactionSheets />
    </ChatContext>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
  status: { flexDirection: 'row' },
  typing: { flex: 1 },
});
