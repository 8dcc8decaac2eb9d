import type { ColorName } from '@/theme/colors';

export const BUTTON_COLORS = {
  primary: { background: 'primaryFill', content: 'textOnFill' },
  soft: { background: 'primaryTint', content: 'primaryText' },
  neutral: { background: 'surfacePressed', content: 'textPrimary' },
  subtle: { background: 'surfaceCard', content: 'textPrimary' },
  danger: { background: 'dangerFill', content: 'textOnFill' },
  dangerSoft: { background: 'dangerTint', content: 'dangerText' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;
