import { randomUUID } from 'node:crypto';

import type { TestCommunity } from './communities';

/** alice reports the last message in #general, which must be bob's. */
export async function reportLastMessage({ alice, bob, generalId }: TestCommunity): Promise<void> {
  const { data } = await alice.api.listMessages({ path: { scopeId: generalId } });
  const messageId = data.messages.at(-1)?.id;
  await alice.api.createReport({
    body: { clientReportId: randomUUID(), targetUserId: bob.id, messageId, reason: 'spam' },
  });
}
