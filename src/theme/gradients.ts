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

// Each starts at the dark shade of the avatar gradient with its index, and ends in a nearby hue.
const BANNER_GRADIENTS = [
  ['#1f5fd0', '#6e40c9'],
  ['#6e40c9', '#1f5fd0'],
  ['#b1368a', '#6e40c9'],
  ['#c2500f', '#b1368a'],
  ['#177245', '#13717f'],
  ['#13717f', '#1f5fd0'],
  ['#c0302c', '#b1368a'],
  ['#966600', '#c2500f'],
] as const;

export const ILLUSTRATION_GRADIENT = AVATAR_GRADIENTS[1];

/** Returns the same gradient for `id` on every device. */
export function getAvatarGradient(id: string): Gradient {
  return selectGradient(AVATAR_GRADIENTS, id);
}

export function getBannerGradient(id: string): Gradient {
  return selectGradient(BANNER_GRADIENTS, id);
}

function selectGradient(gradients: readonly [Gradient, ...Gradient[]], id: string): Gradient {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return gradients[checksum % gradients.length] ?? gradients[0];
}
