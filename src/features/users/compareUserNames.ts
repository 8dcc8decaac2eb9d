import type { UserSummary } from '@/api/generated';

const nameCollator = new Intl.Collator();

export function compareUserNames(first: UserSummary, second: UserSummary): number {
  return nameCollator.compare(first.displayName, second.displayName);
}
