import MarkdownIt from 'markdown-it';

type Token = ReturnType<MarkdownIt['parse']>[number];

/** A token with what it encloses. `type` has no "_open" suffix. */
export type MarkdownNode = { type: string; token: Token; children: MarkdownNode[] };

// Every other construct, such as HTML, headings and backslashes, stays the text that was typed.
const parser = new MarkdownIt('zero', { linkify: true }).enable([
  'autolink',
  'backticks',
  'blockquote',
  'emphasis',
  'fence',
  'link',
  'linkify',
  'list',
  'newline',
  'strikethrough',
]);
parser.validateLink = (url) => /^(https?:\/\/|mailto:)/i.test(url);

// CommonMark reads ">_<" as a quote, and a lone "-" or "42." as an empty list item.
const LITERAL_LINE_PATTERN = /^(>\S|([-+*>]|\d+[.)])\s*$)/;
const parseParagraph = parser.block.ruler.getRules('').at(-1);
parser.block.ruler.before('blockquote', 'literal_line', (state, startLine, endLine) => {
  const line = state.getLines(startLine, startLine + 1, state.blkIndent, false);
  return (
    LITERAL_LINE_PATTERN.test(line) && Boolean(parseParagraph?.(state, startLine, endLine, false))
  );
});

// CommonMark continues a quote on a line without ">", and a list item on a line without an indent.
parser.block.ruler.before(
  'blockquote',
  'unmarked_line',
  ({ parentType, sCount, blkIndent }, line, _endLine, isTerminationCheck) =>
    isTerminationCheck && (parentType === 'blockquote' || (sCount[line] ?? 0) < blkIndent),
  { alt: ['blockquote', 'paragraph'] },
);

export function parseMarkdown(body: string): MarkdownNode[] {
  return buildTree(parser.parse(body, {}));
}

/** Returns the text of `body` on one line, without its formatting marks. */
export function stripMarkdown(body: string): string {
  return getPlainText(parseMarkdown(body)).replace(/\s+/g, ' ').trim();
}

export function listLinkUrls(nodes: MarkdownNode[]): string[] {
  return nodes.flatMap(({ token, children }) => token.attrGet('href') ?? listLinkUrls(children));
}

function getPlainText(nodes: MarkdownNode[]): string {
  return nodes
    .map(({ type, token, children }) => {
      if (type.endsWith('break')) return ' ';
      const text = children.length > 0 ? getPlainText(children) : token.content;
      return token.block ? `${text} ` : text;
    })
    .join('');
}

function buildTree(tokens: Token[]): MarkdownNode[] {
  const roots: MarkdownNode[] = [];
  const openNodes: MarkdownNode[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) {
      openNodes.pop();
      continue;
    }
    const type = token.type.replace(/_open$/, '');
    const node = { type, token, children: buildTree(token.children ?? []) };
    (openNodes.at(-1)?.children ?? roots).push(node);
    if (token.nesting === 1) openNodes.push(node);
  }
  return roots;
}
