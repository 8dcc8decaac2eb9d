export const privacy = {
  title: 'Privacy',
  settings: {
    dmFrom: 'Who can message me',
    callFrom: 'Who can call me',
    profileVisibleTo: 'Who can see my profile',
  },
  levels: {
    everyone: 'Everyone',
    friends: 'Friends',
    friends_members: 'Friends and community members',
    nobody: 'Nobody',
  },
  pendingChanges: "Your changes apply when you're back online",
  pending: 'Pending',
  blocked: 'Blocked',
  blockedUsers: 'Blocked users',
  blockedSection: 'Blocked · {{count}}',
  noBlockedTitle: "You haven't blocked anyone",
  noBlockedDescription: 'To block someone, tap their name or picture and choose Block.',
  block: 'Block',
  blockTitle: 'Block {{name}}?',
  blockMessage:
    "You won't see each other's messages or be able to message or call each other. If you're friends, that ends too.",
  unblock: 'Unblock',
  unblockUser: 'Unblock {{name}}',
  unblockTitle: 'Unblock {{name}}?',
  unblockMessage:
    "You'll see each other's messages again, and your privacy settings decide whether they can reach you.",
  hiddenMessage: 'Message hidden',
  composerBlocked: 'You blocked this person.',
};
