import type { UserSummary } from '@/api/generated';
import { matchesQuery } from '@/lib/text';

export function matchesUser(user: UserSummary, query: string): boolean {
  return matchesQuery(user.displayName, query) || matchesQuery(`@${user.username}`, query);
}
