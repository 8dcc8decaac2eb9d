export const pins = {
  tile: 'Pins',
  title: 'Pinned messages',
  pin: 'Pin',
  unpin: 'Unpin',
  pinned: 'Pinned',
  unpinTitle: 'Unpin this message?',
  unpinMessage: 'It will be unpinned for everyone, but will stay in the chat.',
  emptyTitle: 'No pins yet',
  emptyDescription: 'Press and hold a message, then choose Pin to keep it here for everyone.',
  emptyReadOnlyDescription: 'Messages that moderators pin will show up here.',
  backToChat: 'Back to chat',
};

export const pinErrors = {
  too_many_pins: 'This chat already has 50 pins. Unpin a message first.',
};
