/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function hasLengthBetween(minimum: number, maximum: number): (text: string) => boolean {
  return (text) => countCharacters(text) >= minimum && countCharacters(text) <= maximum;
}

export function getInitials(name: string, maxLetterCount: number): string {
  const words = name.trim().split(/\s+/).slice(0, maxLetterCount);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Tests whether `text` contains `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  return normalizeForSearch(text).includes(normalizeForSearch(query.trim()));
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
