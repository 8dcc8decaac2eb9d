export type Gradient = readonly [string, string];

const AVATAR_GRADIENTS = [
  ['#4493f8', '#1f5fd0'],
  ['#a371f7', '#6e40c9'],
  ['#ec6cb9', '#b1368a'],
  ['#f0883e', '#c2500f'],
  ['#3fb071', '#177245'],
  ['#2bb3c0', '#13717f'],
  ['#f4716a', '#c0302c'],
  ['#d9a326', '#966600'],
] as const;

export const ILLUSTRATION_GRADIENT = AVATAR_GRADIENTS[1];

/** Returns the same gradient for `id` on every device. */
export function getAvatarGradient(id: string): Gradient {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_GRADIENTS[checksum % AVATAR_GRADIENTS.length] ?? AVATAR_GRADIENTS[0];
}
