import { BOB_ID } from '@test/factories';

import { decodeMentions, encodeMentions, findMentionQuery, splitMentions } from './mentions';

const mentionsByLabel = { '@bob': { kind: 'user', id: BOB_ID } } as const;

test('a label is encoded as its id', () => {
  expect(encodeMentions({ text: 'Hi @bob.', mentionsByLabel })).toBe(`Hi <@${BOB_ID}>.`);
});

test.each(['@bobby', '@bob.smith', 'mail@bob', '`@bob`', 'https://example.org/@bob'])(
  '%s stays as typed',
  (text) => {
    expect(encodeMentions({ text, mentionsByLabel })).toBe(text);
  },
);

test('decoding and encoding restores the body', () => {
  const body = `<@${BOB_ID}>, see <#${BOB_ID}> and ask <@&${BOB_ID}>`;

  expect(encodeMentions(decodeMentions(body, ({ kind }) => `@${kind}`))).toBe(body);
});

test('text that only resembles a mention stays text', () => {
  expect(splitMentions('<@bob>')).toEqual(['<@bob>']);
});

test('the query runs from the trigger to the cursor', () => {
  expect(findMentionQuery('Hi @bo there', 6)).toEqual({ trigger: '@', text: 'bo', startIndex: 3 });
});

test('an email address starts no query', () => {
  expect(findMentionQuery('sam@ex', 6)).toBeNull();
});
