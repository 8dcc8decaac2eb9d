import type { ReactNode } from 'react';

import { Span, Text } from '@/components/Text';
import { MentionLabel } from '@/features/messages/MentionNameContext';
import { splitMentions } from '@/features/messages/mentions';

type UnformattedTextProps = { body: string; numberOfLines?: number };

/** A message as it was typed, so that no spoiler or masked link hides anything from a reviewer. */
export function UnformattedText({ body, numberOfLines }: UnformattedTextProps): ReactNode {
  if (body === '') return null;
  return (
    <Text numberOfLines={numberOfLines}>
      {splitMentions(body).map((part, index) =>
        typeof part === 'string' ? (
          part
        ) : (
          <Span key={index} font="semibold">
            <MentionLabel {...part} />
          </Span>
        ),
      )}
    </Text>
  );
}
