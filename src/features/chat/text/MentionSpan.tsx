import type { ReactNode } from 'react';

import { Span } from '@/components/Text';
import { MentionLabel } from '@/features/messages/MentionNameContext';
import type { Mention } from '@/features/messages/mentions';
import { useOpenProfile } from '@/features/users/profileTarget';
import { spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

/** A highlighted mention. A user's opens their profile. */
export function MentionSpan({
  mention,
  isOnFill,
}: {
  mention: Mention;
  isOnFill: boolean;
}): ReactNode {
  const styles = useStyles(themedStyles);
  const openProfile = useOpenProfile();
  return (
    <Span
      font="semibold"
      color={isOnFill ? 'textOnFill' : 'primaryText'}
      style={[styles.mention, isOnFill && styles.onFill]}
      {...(mention.kind === 'user' && { role: 'link', onPress: () => openProfile(mention.id) })}
    >
      <MentionLabel {...mention} />
    </Span>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  mention: {
    paddingHorizontal: spacing.xxs,
    borderRadius: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
  onFill: { backgroundColor: colors.tintOnFill },
}));
