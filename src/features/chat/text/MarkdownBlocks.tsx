import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { MarkdownNode } from '@/features/messages/markdown';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { MarkdownSpans } from './MarkdownSpans';

type BlockOptions = {
  isOnFill: boolean;
  /** Text that follows the last block, on its last line if that block is a paragraph. */
  suffix?: ReactNode;
};

export function MarkdownBlocks({
  nodes,
  isOnFill,
  suffix,
}: BlockOptions & { nodes: MarkdownNode[] }): ReactNode {
  const styles = useStyles(themedStyles);
  const lastNode = nodes.at(-1);
  return (
    <View style={styles.blocks}>
      {nodes.map((node, index) => (
        <Block key={index} node={node} isOnFill={isOnFill} suffix={node === lastNode && suffix} />
      ))}
      {lastNode?.type !== 'paragraph' && suffix}
    </View>
  );
}

function Block({ node, isOnFill, suffix }: BlockOptions & { node: MarkdownNode }): ReactNode {
  const styles = useStyles(themedStyles);
  const color = isOnFill ? 'textOnFill' : 'textPrimary';
  const { type, token, children } = node;
  switch (type) {
    case 'paragraph':
      return (
        <Text color={color}>
          <MarkdownSpans nodes={children} format={{ isOnFill }} />
          {suffix}
        </Text>
      );
    case 'fence':
      return (
        <View style={[styles.codeBlock, isOnFill && styles.codeBlockOnFill]}>
          {token.info !== '' && (
            <Text variant="caption" color={isOnFill ? color : 'textMuted'}>
              {token.info}
            </Text>
          )}
          <Text variant="footnote" font="monospace" color={color}>
            {token.content.trimEnd()}
          </Text>
        </View>
      );
    case 'blockquote':
      return (
        <View style={[styles.quote, isOnFill && styles.quoteOnFill]}>
          <MarkdownBlocks nodes={children} isOnFill={isOnFill} />
        </View>
      );
    case 'list_item':
      return (
        <View style={styles.listItem}>
          {/* A numbered item keeps the number that was typed. */}
          <Text color={color}>{token.info ? token.info + token.markup : '•'}</Text>
          <MarkdownBlocks nodes={children} isOnFill={isOnFill} />
        </View>
      );
    default:
      return (
        <View>
          {children.map((child, index) => (
            <Block key={index} node={child} isOnFill={isOnFill} />
          ))}
        </View>
      );
  }
}

const themedStyles = createThemedStyles((colors) => ({
  blocks: { flexShrink: 1, gap: 6 },
  codeBlock: {
    marginVertical: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surfacePressed,
  },
  codeBlockOnFill: { backgroundColor: colors.tintOnFill },
  quote: {
    minHeight: spacing.lg,
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderColor: colors.textMuted,
  },
  quoteOnFill: { borderColor: colors.textOnFill },
  listItem: { flexDirection: 'row', gap: 6 },
}));
