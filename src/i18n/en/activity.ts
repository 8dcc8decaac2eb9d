export const activity = {
  title: 'Activity',
  filters: { all: 'All', mention: 'Mentions', reply: 'Replies', missed_call: 'Calls' },
  actions: { mention: 'mentioned you', reply: 'replied to you', missed_call: 'called you' },
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  emptyTitles: {
    all: "You're all caught up",
    mention: 'No mentions yet',
    reply: 'No replies yet',
    missed_call: 'No missed calls',
  },
  emptyDescription: 'Mentions, replies and missed calls from all your chats show up here.',
  openChats: 'Go to chats',
};
