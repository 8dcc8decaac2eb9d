import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { SheetFrame } from '@/components/Sheet';
import { EmojiPicker } from '@/features/emoji/EmojiPicker';
import { useOpenProfile } from '@/features/users/profileTarget';

import { useChat } from '../ChatContext';
import { ReactorList } from './ReactorList';
import { setReaction } from './setReaction';

const QUICK_REACTIONS = ['👍', '❤️', '😂', '😮', '🙏', '🔥'];

export function ReactionSheets(): ReactNode {
  const account = useAccount();
  const { store } = useChat();
  const openProfile = useOpenProfile();
  const sheet = useStore(store, (state) => state.reactionSheet);
  // Outlives `sheet`, so that the content stays while the sheet slides away.
  const [message, setMessage] = useState(sheet?.message);
  if (sheet && sheet.message !== message) setMessage(sheet.message);
  if (!message) return null;

  function closeSheet(): void {
    store.setState({ reactionSheet: null });
  }

  return (
    <>
      <SheetFrame isOpen={sheet?.kind === 'picker'} onClose={closeSheet} height="75%">
        <EmojiPicker
          quickEmoji={QUICK_REACTIONS}
          onSelect={(emoji) => {
            setReaction(account, message.id, emoji, true);
            closeSheet();
          }}
        />
      </SheetFrame>
      <SheetFrame isOpen={sheet?.kind === 'list'} onClose={closeSheet} height="50%">
        <ReactorList reactions={message.reactions} onSelectUser={openProfile} />
      </SheetFrame>
    </>
  );
}
