import { escapeRegExp } from 'es-toolkit/string';

export type Mention = { kind: 'user' | 'role' | 'channel'; id: string };

/** Text as it is typed, where a label such as "@maya" stands for a mention. */
export type ComposerText = { text: string; mentionsByLabel: Record<string, Mention> };

/** The mention that is being typed: `trigger` and `text` run from `startIndex` to the cursor. */
export type MentionQuery = { trigger: '@' | '#'; text: string; startIndex: number };

const TOKEN_PREFIXES = { user: '@', role: '@&', channel: '#' } as const;
const TOKEN_PATTERN = /(<(?:@&?|#)[0-9A-Z]{26}>)/;
const ID_LENGTH = 26;

/** Splits a message body into plain text and the mentions that are encoded in it. */
export function splitMentions(body: string): (string | Mention)[] {
  // With a capturing group, `split` puts the matches at the odd indexes.
  return body
    .split(TOKEN_PATTERN)
    .map((part, index) => (index % 2 === 1 ? parseToken(part) : part))
    .filter((part) => part !== '');
}

/** Converts typed text to a message body. Labels inside code or longer words stay as typed. */
export function encodeMentions({ text, mentionsByLabel }: ComposerText): string {
  const labels = Object.keys(mentionsByLabel).sort((a, b) => b.length - a.length);
  if (labels.length === 0) return text;
  const codePattern = '(`+)[^]*?\\1';
  const labelPattern = `(?<![\\w/])(?:${labels.map(escapeRegExp).join('|')})(?![.-]?\\w)`;
  return text.replace(new RegExp(`${codePattern}|${labelPattern}`, 'g'), (match) => {
    const mention = mentionsByLabel[match];
    return mention ? `<${TOKEN_PREFIXES[mention.kind]}${mention.id}>` : match;
  });
}

/** Converts a message body back to typed text, for editing. */
export function decodeMentions(body: string, getLabel: (mention: Mention) => string): ComposerText {
  const decoded: ComposerText = { text: '', mentionsByLabel: {} };
  for (const part of splitMentions(body)) {
    if (typeof part === 'string') {
      decoded.text += part;
    } else {
      const label = getLabel(part);
      decoded.text += label;
      decoded.mentionsByLabel[label] = part;
    }
  }
  return decoded;
}

export function findMentionQuery(text: string, cursorIndex: number): MentionQuery | null {
  const match = /(?<![^\s(])[@#][^\s@#]{0,32}$/.exec(text.slice(0, cursorIndex));
  if (!match) return null;
  const trigger = match[0].startsWith('@') ? '@' : '#';
  return { trigger, text: match[0].slice(1), startIndex: match.index };
}

function parseToken(token: string): Mention {
  const id = token.slice(-ID_LENGTH - 1, -1);
  if (token.startsWith('<#')) return { kind: 'channel', id };
  return { kind: token.startsWith('<@&') ? 'role' : 'user', id };
}
