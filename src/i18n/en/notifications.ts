export const notifications = {
  title: 'Notifications',
  on: 'On',
  off: 'Off',

  channels: {
    messages: 'Messages',
    call: 'Incoming calls',
    friend_request: 'Friend requests',
    report: 'Reports',
  },
  reply: 'Reply',
  markRead: 'Mark as read',
  newMessage: 'New message',
  unnamedGroup: 'Group chat',
  groupMessage: '{{name}}: {{text}}',
  friendRequest: 'Sent you a friend request',
  newReport: 'New report to review',
  replyFailedTitle: 'Your reply has not been sent',
  replyFailedBody: "It's saved in the chat. Tap to open it.",
  serviceTitle: 'Listening for messages and calls',
  serviceBody: 'You can turn this off in You, under Notifications.',

  prompt: 'Know when someone replies.',
  notNow: 'Not now',
  permission: {
    granted: {
      title: 'Notifications are on',
      description:
        'For messages, mentions, replies, calls and friend requests, from every server you are signed in to.',
      action: 'Sounds and alerts',
    },
    undetermined: {
      title: "Don't miss a message",
      description:
        'Get notified of messages, mentions and calls. They come straight from your server, with no company in between.',
      action: 'Turn on notifications',
    },
    denied: {
      title: 'Notifications are blocked',
      description:
        "Your phone doesn't let Veranda notify you, so you'll see messages and calls only while the app is open.",
      action: 'Open phone settings',
    },
  },
  turnOn: 'Turn on',

  privacy: 'Privacy',
  hideText: 'Hide message text',
  hideTextDescription: 'Show who wrote, but not what they wrote.',
  preview: 'Example',
  previewSender: 'Maya',
  previewText: 'Found the perfect campsite',

  whenClosed: 'When Veranda is closed',
  stayConnected: 'Stay connected',
  stayConnectedOn:
    'Messages and calls arrive right away. Android shows a quiet notification while this is on.',
  stayConnectedOff: "Calls won't ring, and messages can be 15 minutes late or more.",
  stayConnectedUnavailable: 'Turn on notifications first.',
  battery: 'Battery optimisation',
  batteryRestricted:
    'Android may pause Veranda and delay messages. Tap, find Veranda in the list of all apps, and choose Unrestricted or Don’t optimise.',
  batteryUnrestricted: 'Android lets Veranda run in the background.',
  iosTitle: 'No ringing, and late messages',
  iosDescription:
    "Veranda doesn't use Apple's push service. Your iPhone checks for messages only when iOS allows it, which can take hours, and never after you swipe the app away.",
  iosRefresh: 'Background App Refresh',
  iosRefreshDescription: 'Keep it on for Veranda. Low Power Mode pauses it.',

  mute: {
    action: 'Mute',
    muted: 'Muted',
    unmute: 'Unmute',
    mutedIndefinitely: 'Muted until you unmute',
    mutedUntil: 'Muted until {{time}}',
    durations: {
      quarterHour: 'For 15 minutes',
      hour: 'For 1 hour',
      eightHours: 'For 8 hours',
      day: 'For 24 hours',
      indefinite: 'Until I unmute',
    },
    explanations: {
      conversation: "While muted, messages won't notify you. Calls still ring.",
      channel: "While muted, nothing here notifies you. You'll still see a count of your mentions.",
      community: "While muted, no channel notifies you. You'll still see a count of your mentions.",
    },
    communityMuted: 'The whole community is muted',
    levelLabel: 'Notify me about',
    levels: { all: 'All messages', mentions: 'Mentions and replies', nothing: 'Nothing' },
    inheritedLevel: 'Same as the community',
  },
};
