import type { ReactNode } from 'react';

import type { Message, TextRange } from '@/api/generated';
import { Span, Text } from '@/components/Text';
import { describeCallEntry } from '@/features/calls/callText';
import { MentionLabel } from '@/features/messages/MentionNameContext';
import { splitMentions } from '@/features/messages/mentions';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { buildExcerpt, type ExcerptSegment } from './excerpt';

type MessageExcerptProps = { message: Message; highlights?: TextRange[] };

export function MessageExcerpt({ message, highlights = [] }: MessageExcerptProps): ReactNode {
  const { body, systemEvent } = message;
  if (systemEvent?.type === 'call') {
    return <Text color="dangerText">{describeCallEntry(systemEvent)}</Text>;
  }
  if (body === '') return null;
  return (
    <Text numberOfLines={3}>
      {buildExcerpt(body, highlights).map((segment, index) => (
        <Segment key={index} {...segment} />
      ))}
    </Text>
  );
}

function Segment({ text, isHighlighted }: ExcerptSegment): ReactNode {
  const styles = useStyles(themedStyles);
  if (isHighlighted) {
    return (
      <Span font="semibold" color="warningText" style={styles.highlight}>
        {text}
      </Span>
    );
  }
  return splitMentions(text).map((part, index) =>
    typeof part === 'string' ? (
      part
    ) : (
      <Span key={index} font="medium" color="primaryText">
        <MentionLabel {...part} />
      </Span>
    ),
  );
}

const themedStyles = createThemedStyles((colors) => ({
  highlight: { backgroundColor: colors.warningTint },
}));
