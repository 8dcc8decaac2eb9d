import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from '@/api/generated';
import { Text } from '@/components/Text';
import { CallEntry } from '@/features/calls/CallEntry';
import { GroupEventText } from '@/features/groups/GroupEventText';
import { spacing } from '@/theme/metrics';

type SystemMessageProps = { message: Message; event: NonNullable<Message['systemEvent']> };

export function SystemMessage({ message, event }: SystemMessageProps): ReactNode {
  if (event.type === 'call') return <CallEntry message={message} event={event} />;
  return (
    <Text variant="footnote" color="textMuted" isCentered style={styles.text}>
      <GroupEventText actorId={message.authorId} event={event} />
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xl, paddingVertical: 6 },
});
