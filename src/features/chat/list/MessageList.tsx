import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { disableMaintenanceNotice, GiftedChat, type IMessage } from 'react-native-gifted-chat';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PageDirection } from '@/features/messages/messagePaging';
import type { MessageWindow } from '@/features/messages/messageWindow';

import { type ScrollRequest, useChat } from '../ChatContext';
import { MessageRow } from '../message/MessageRow';
import type { ChatRow } from './chatRows';
import { JumpToLatestButton } from './JumpToLatestButton';
import { PageLoader } from './PageLoader';
import { useChatRows } from './useChatRows';
import { useMarkRead } from './useMarkRead';
import type { Paging } from './useMessageWindow';
import { useScrollRequest } from './useScrollRequest';

disableMaintenanceNotice();

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 80;

type ListItem = IMessage & { row: ChatRow };

type MessageListProps = {
  window: MessageWindow;
  paging: Paging;
  scrollRequest: ScrollRequest | null;
  unreadAfter: number | null;
};

export function MessageList({
  window,
  paging,
  scrollRequest,
  unreadAfter,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { scope } = useChat();
  const { hasOlder, hasNewer } = window;
  const rows = useChatRows(scope.id, window, unreadAfter);

  const listRef = useRef<FlatList<ListItem>>(null);
  const scrolling = useScrollRequest(listRef, rows, scrollRequest);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const isAtLatest = !isScrolledUp && !hasNewer;
  useMarkRead(window, isAtLatest);

  function loadPageUnlessFailed(direction: PageDirection): void {
    if (paging.failedDirection !== direction) paging.loadPage(direction);
  }

  return (
    <View role="log" aria-label={t('chat.messageList')} style={styles.list}>
      <GiftedChat<ListItem>
        messages={rows.map(createListItem).reverse()}
        // The library's ref type predates React 19, in which `current` can be null.
        messagesContainerRef={listRef as RefObject<FlatList<ListItem>>}
        renderMessage={({ currentMessage }) => (
          // gifted-chat provides the list's insets, but a row's modals need the screen's.
          <SafeAreaInsetsContext value={insets}>
            <MessageRow row={currentMessage.row} />
          </SafeAreaInsetsContext>
        )}
        renderDay={renderNothing}
        // The composer is outside, so that it keeps its focus while a jump replaces this list.
        renderInputToolbar={renderNothing}
        keyboardAvoidingViewProps={{ enabled: false }}
        disableKeyboardProvider
        isDayAnimationEnabled={false}
        listProps={{
          // The list is inverted: its footer and its end are at the top of the screen.
          ListFooterComponent: hasOlder ? (
            <PageLoader direction="older" paging={paging} />
          ) : (
            scope.introduction
          ),
          ListHeaderComponent: hasNewer ? <PageLoader direction="newer" paging={paging} /> : null,
          onEndReached: () => hasOlder && loadPageUnlessFailed('older'),
          onEndReachedThreshold: 1,
          // A new list opens at its start. A page added there during a jump would move the target.
          onStartReached:
            hasNewer && !scrolling.isInProgress ? () => loadPageUnlessFailed('newer') : null,
          onStartReachedThreshold: 0.5,
          onScroll: ({ contentOffset }) => setIsScrolledUp(contentOffset.y > FOLLOW_DISTANCE),
          onScrollToIndexFailed: scrolling.onScrollToIndexFailed,
          maintainVisibleContentPosition: {
            minIndexForVisible: 0,
            autoscrollToTopThreshold: hasNewer ? undefined : FOLLOW_DISTANCE,
          },
          initialNumToRender: 20,
          windowSize: 9,
          contentContainerStyle: styles.content,
        }}
      />
      {!isAtLatest && <JumpToLatestButton />}
    </View>
  );
}

function createListItem(row: ChatRow): ListItem {
  const { body, createdAt, authorId } = row.message;
  return {
    _id: row.key,
    text: body,
    createdAt: Date.parse(createdAt),
    user: { _id: authorId },
    row,
  };
}

function renderNothing(): null {
  return null;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: 2 },
});
