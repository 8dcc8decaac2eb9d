import { useState } from 'react';

/**
 * Tracks the cursor in `text`. The index is stored as reported, because a selection event can
 * arrive before the text that it refers to has rendered. A new `contentId` moves it to the end,
 * since iOS reports no selection when the value is replaced from JavaScript.
 */
export function useCursorIndex(
  text: string,
  contentId: string | undefined,
): [cursorIndex: number, setCursorIndex: (index: number) => void] {
  const [cursor, setCursor] = useState({ contentId, index: Infinity });
  if (cursor.contentId !== contentId) setCursor({ contentId, index: Infinity });
  return [Math.min(cursor.index, text.length), (index) => setCursor({ contentId, index })];
}
