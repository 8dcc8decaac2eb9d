export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { sm: 6, md: 10, lg: 14, xl: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  header: 52,
  settingsRow: 52,
  conversationRow: 66,
  tabBar: 56,
  rail: 64,
  railIcon: 44,
  listAvatar: 44,
  messageAvatar: 40,
  drawer: 300,
  drawerSwipeEdge: 32,
} as const;

/** Reanimated skips these animations under Reduce Motion. */
export const durationsMs = { short: 150, medium: 220 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;
