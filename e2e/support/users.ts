import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import type { Api, CurrentUser, Message, SendMessageRequest } from '@/api/generated';
import { createAnonymousApi, createApi, createHttpClient } from '@/api/httpClient';

import { SERVER_URL } from './environment';

export type UserDetails = {
  displayName: string;
  username: string;
  email: string;
  password: string;
};

export type Credentials = Pick<UserDetails, 'email' | 'password'>;

/** A registered user, with an API client for arranging a test. */
export type TestUser = UserDetails & Pick<CurrentUser, 'id'> & { api: Api; accessToken: string };

/** The server admin of the seed data. */
export const SAM = { email: 'sam.hikes@example.org', password: 'veranda-demo' };
/** Sam's friend in the seed data. */
export const MAYA = { ...SAM, email: 'maya@example.org' };

export function buildUserDetails(displayName: string): UserDetails {
  const prefix = displayName
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .slice(0, 20);
  const username = `${prefix}_${randomUUID().slice(0, 8)}`;
  return { displayName, username, email: `${username}@example.org`, password: randomUUID() };
}

export async function createUser(displayName: string): Promise<TestUser> {
  const details = buildUserDetails(displayName);
  const { data } = await createAnonymousApi(SERVER_URL).signUp({ body: details });
  const { accessToken } = data.tokens;
  const http = createHttpClient(SERVER_URL);
  http.defaults.headers.common.Authorization = `Bearer ${accessToken}`;
  return { ...details, id: data.user.id, api: createApi(http), accessToken };
}

export async function createFriendship(requester: TestUser, addressee: TestUser): Promise<void> {
  const { data } = await requester.api.sendFriendRequest({
    body: { username: addressee.username },
  });
  await addressee.api.acceptFriendRequest({ path: { friendshipId: data.id } });
}

/** Creates two friends and their DM. */
export async function createDm(): Promise<{ alice: TestUser; bob: TestUser; dmId: string }> {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  await createFriendship(alice, bob);
  const { data: dm } = await alice.api.openDm({ body: { userId: bob.id } });
  return { alice, bob, dmId: dm.id };
}

type MessageContent = string | Partial<SendMessageRequest>;

export async function sendMessages(
  author: TestUser,
  scopeId: string,
  contents: MessageContent[],
): Promise<Message[]> {
  const socket = io(SERVER_URL, { auth: { token: author.accessToken }, transports: ['websocket'] });
  const messages: Message[] = [];
  try {
    for (const content of contents) {
      const fields = typeof content === 'string' ? { body: content } : content;
      const payload = { scopeId, clientMessageId: randomUUID(), ...fields };
      const ack = await socket.emitWithAck('message.send', payload);
      if (ack.error) throw new Error(`message.send was refused: ${ack.error.message}`);
      messages.push(ack.data);
    }
  } finally {
    socket.disconnect();
  }
  return messages;
}

export async function sendMessage(
  author: TestUser,
  scopeId: string,
  content: MessageContent,
): Promise<Message> {
  const [message] = await sendMessages(author, scopeId, [content]);
  assert(message);
  return message;
}

export async function listMessageBodies(viewer: TestUser, scopeId: string): Promise<string[]> {
  const { data } = await viewer.api.listMessages({ path: { scopeId } });
  return data.messages.map(({ body }) => body);
}
