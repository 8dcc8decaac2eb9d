export const settings = {
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', dark: 'Dark', light: 'Light' },
  systemThemeDescription: "Follows your phone's setting",
  previewIncoming: 'How does this look?',
  previewOutgoing: 'Easy on the eyes',
  about: 'About',
  appVersion: 'App version',
  serverVersion: 'Server version',
  license: 'Licence',
  licenseName: 'MIT',
  aboutDescription:
    'Veranda is open source. It shows no ads, contains no trackers, and talks only to the servers you sign in to.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of {{serverName}}?',
  signOutMessage:
    'Drafts and unsent messages are removed from this phone. Your conversations stay on the server.',
};
