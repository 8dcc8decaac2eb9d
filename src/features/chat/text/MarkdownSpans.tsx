import type { ReactNode } from 'react';

import { Span } from '@/components/Text';
import type { MarkdownNode } from '@/features/messages/markdown';
import { splitMentions } from '@/features/messages/mentions';
import { spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';
import { textStyles } from '@/theme/typography';

import { MentionSpan } from './MentionSpan';
import { openLink } from './openLink';

type SpanFormat = { isOnFill: boolean; isBold?: boolean; isItalic?: boolean };

type MarkdownSpansProps = { nodes: MarkdownNode[]; format: SpanFormat };

/** The inline content of a paragraph, for use inside `Text`. */
export function MarkdownSpans({ nodes, format }: MarkdownSpansProps): ReactNode {
  return nodes.map((node, index) => <MarkdownSpan key={index} node={node} format={format} />);
}

function MarkdownSpan({ node, format }: { node: MarkdownNode; format: SpanFormat }): ReactNode {
  const styles = useStyles(themedStyles);
  const { type, token, children } = node;
  const { isOnFill, isBold, isItalic } = format;
  const accentColor = isOnFill ? 'textOnFill' : 'primaryText';
  switch (type) {
    case 'text':
      return splitMentions(token.content).map((part, index) =>
        typeof part === 'string' ? (
          part
        ) : (
          <MentionSpan key={index} mention={part} isOnFill={isOnFill} />
        ),
      );
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    case 'strong':
      return (
        <Span font={isItalic ? 'boldItalic' : 'bold'}>
          <MarkdownSpans nodes={children} format={{ ...format, isBold: true }} />
        </Span>
      );
    case 'em':
      return (
        <Span font={isBold ? 'boldItalic' : 'italic'}>
          <MarkdownSpans nodes={children} format={{ ...format, isItalic: true }} />
        </Span>
      );
    case 's':
      return (
        <Span style={styles.strikethrough}>
          <MarkdownSpans nodes={children} format={format} />
        </Span>
      );
    case 'code_inline':
      return (
        <Span font="monospace" style={[styles.code, isOnFill && styles.onFill]}>
          {token.content}
        </Span>
      );
    case 'link':
      return (
        <Span
          role="link"
          color={accentColor}
          style={styles.link}
          onPress={() => openLink(token.attrGet('href') ?? '', { isMasked: token.info !== 'auto' })}
        >
          <MarkdownSpans nodes={children} format={format} />
        </Span>
      );
    default:
      return <MarkdownSpans nodes={children} format={format} />;
  }
}

const themedStyles = createThemedStyles((colors) => ({
  code: {
    paddingHorizontal: spacing.xxs,
    borderRadius: spacing.xs,
    fontSize: textStyles.footnote.fontSize,
    backgroundColor: colors.surfacePressed,
  },
  onFill: { backgroundColor: colors.tintOnFill },
  strikethrough: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
}));
