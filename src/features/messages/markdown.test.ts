import { parseMarkdown } from './markdown';

function listBlockTypes(body: string) {
  return parseMarkdown(body).map(({ type }) => type);
}

test.each([
  ['> Lunch?\nYes', 'blockquote'],
  ['- tent\n- stove\nAnything else?', 'bullet_list'],
])('the unmarked last line of %j is outside the %s', (body, blockType) => {
  expect(listBlockTypes(body)).toEqual([blockType, 'paragraph']);
});

test.each([
  ['> Lunch?\n> At noon?', 'blockquote'],
  ['- tent\n  and pegs', 'bullet_list'],
  ['Lunch?\nAt noon?', 'paragraph'],
])('%j is one %s', (body, blockType) => {
  expect(listBlockTypes(body)).toEqual([blockType]);
});
