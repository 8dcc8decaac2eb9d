import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { type ScrollRequest, useChat } from '../ChatContext';
import type { ChatRow } from './chatRows';

// Long enough for the list to lay out the rows that the previous step brought into range.
const LAYOUT_DELAY_MS = 60;
const MAX_SCROLL_STEPS = 40;

type Scrolling = {
  isInProgress: boolean;
  onScrollToIndexFailed: FlatListProps<unknown>['onScrollToIndexFailed'];
};
type ScrollableList = Pick<FlatList, 'scrollToIndex' | 'scrollToOffset'>;

/** Scrolls the inverted list of `rows` for each new `request`. */
export function useScrollRequest(
  listRef: RefObject<ScrollableList | null>,
  rows: ChatRow[],
  request: ScrollRequest | null,
): Scrolling {
  const { store } = useChat();
  const isTargetUnmeasuredRef = useRef(false);
  const [finishedRequest, setFinishedRequest] = useState<ScrollRequest | null>(null);

  /** Returns whether the target has been reached. */
  const scrollTowardsTarget = useEffectEvent((activeRequest: ScrollRequest): boolean => {
    const list = listRef.current;
    if (!list) return false;
    if (activeRequest.target === 'latest') {
      list.scrollToOffset({ offset: 0, animated: false });
      return true;
    }
    const { target, sequenceNumber } = activeRequest;
    const rowIndex = rows.findIndex(({ message }) => message.sequenceNumber >= sequenceNumber);
    if (rowIndex === -1) return false;
    isTargetUnmeasuredRef.current = false;
    // In an inverted list, a `viewPosition` of 1 is the top of the screen.
    const viewPosition = target === 'firstUnread' ? 0.9 : 0.5;
    list.scrollToIndex({ index: rows.length - 1 - rowIndex, viewPosition, animated: false });
    if (isTargetUnmeasuredRef.current) return false;
    if (target === 'message') store.setState({ highlightedSequenceNumber: sequenceNumber });
    return true;
  });

  useEffect(() => {
    if (!request) return;
    let stepCount = 0;
    const timer = setInterval(() => {
      stepCount += 1;
      if (scrollTowardsTarget(request) || stepCount >= MAX_SCROLL_STEPS) {
        clearInterval(timer);
        setFinishedRequest(request);
      }
    }, LAYOUT_DELAY_MS);
    return () => clearInterval(timer);
  }, [request]);

  return {
    isInProgress: request !== finishedRequest,
    // `scrollToIndex` calls this synchronously for a row that has not been measured yet.
    onScrollToIndexFailed: ({ index, averageItemLength }) => {
      isTargetUnmeasuredRef.current = true;
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
  };
}
