import type { Account } from '@/account/Account';
import type { Message } from '@/api/generated';

import { mockApiMethod } from './createTestAccount';
import { buildMessage, buildSyncState } from './factories';

const PAGE_SIZE = 5;
const MAX_CHANGE_COUNT = 8;

/** One scope with the server's revision rules, and small pages so that tests reach their ends. */
export class FakeMessageServer {
  messages: Message[] = [];
  revision = 0;

  private readonly publish: (message: Message) => void;

  constructor(publish: (message: Message) => void) {
    this.publish = publish;
  }

  storeMessage(fields: Partial<Message>): Message {
    const stored = this.messages.find((item) => item.clientMessageId === fields.clientMessageId);
    if (stored) return stored;
    const message = buildMessage(++this.revision, fields);
    this.messages = [...this.messages, message];
    this.publish(message);
    return message;
  }

  changeMessage(index: number, changes: Partial<Message>) {
    const original = this.messages[index % this.messages.length];
    if (!original) return;
    const changed = { ...original, ...changes, revision: ++this.revision };
    this.messages = this.messages.map((message) => (message === original ? changed : message));
    this.publish(changed);
  }

  /** Answers the account's requests with the state at request time, through `transmit`. */
  serveAccount(account: Account, transmit: (response: unknown) => Promise<unknown>) {
    mockApiMethod(account, 'getSyncState', () =>
      transmit(buildSyncState({ revision: this.revision })),
    );
    mockApiMethod(account, 'listMessages', ({ query }) =>
      transmit(this.getPage(query?.before ?? Infinity)),
    );
    mockApiMethod(account, 'listMessageChanges', ({ query }) =>
      transmit(this.getChanges(query.sinceRevision)),
    );
  }

  private getPage(before: number) {
    const older = this.messages.filter(({ sequenceNumber }) => sequenceNumber < before);
    return {
      messages: older.slice(-PAGE_SIZE),
      authors: [],
      revision: this.revision,
      hasOlder: older.length > PAGE_SIZE,
      hasNewer: before !== Infinity,
    };
  }

  private getChanges(sinceRevision: number) {
    const changed = this.messages
      .filter(({ revision }) => revision > sinceRevision)
      .sort((a, b) => a.revision - b.revision);
    const messages = changed.slice(0, MAX_CHANGE_COUNT);
    const hasMore = changed.length > MAX_CHANGE_COUNT;
    return { messages, hasMore, revision: hasMore ? messages.at(-1)?.revision : this.revision };
  }
}
