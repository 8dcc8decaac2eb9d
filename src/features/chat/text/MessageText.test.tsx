import { buildMessage } from '@test/factories';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useConfirmationStore } from '@/components/confirmAction';
import { fonts } from '@/theme/typography';

import { MessageText } from './MessageText';

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

beforeEach(() => openUrl.mockClear());

function renderBody(body: string) {
  render(<MessageText message={buildMessage(1, { body })} isOnFill={false} />);
}

test.each([
  ['**word**', { fontFamily: fonts.bold }],
  ['*word*', { fontFamily: fonts.italic }],
  ['***word***', { fontFamily: fonts.boldItalic }],
  ['~~word~~', { textDecorationLine: 'line-through' }],
  ['`word`', { fontFamily: fonts.monospace }],
  ['```\nword\n```', { fontFamily: fonts.monospace }],
] as const)('%j is formatted', (body, expectedStyle) => {
  renderBody(body);

  expect(screen.getByText('word')).toHaveStyle(expectedStyle);
});

test.each([
  '<b>bold</b> &amp;',
  '# 1 fan',
  'snake_case_name',
  '2 * 3 * 4',
  '[tap](javascript:alert(1))',
  '[tap](veranda://settings)',
  '\\\\nas\\photos\\*.jpg',
  '>_<',
  '-',
])('%j stays as typed', (body) => {
  renderBody(body);

  expect(screen.getByText(body)).toBeOnTheScreen();
});

test('a list keeps the numbers that were typed', () => {
  renderBody('3. three\n7. seven');

  expect(screen.root).toHaveTextContent('3.three7.seven');
});

test('a plain link opens at once', () => {
  renderBody('See https://example.org/a_b_c.');

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://example.org/a_b_c');
});

test('a masked link shows its address before it opens', () => {
  renderBody('[https://bank.example](https://other.example)');

  fireEvent.press(screen.getByRole('link'));

  expect(useConfirmationStore.getState().options?.message).toBe('https://other.example');
  expect(openUrl).not.toHaveBeenCalled();
});
