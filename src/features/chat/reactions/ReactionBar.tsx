import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Message } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/i18n/formatters';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { useChat } from '../ChatContext';
import { setReaction } from './setReaction';

const CHIP_HIT_SLOP = { top: spacing.sm, bottom: spacing.sm, left: 3, right: 3 };

/** A message's reactions. A press toggles one; a long press shows who reacted. */
export function ReactionBar({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const account = useAccount();
  const { scope, store } = useChat();
  if (message.reactions.length === 0) return null;

  function openSheet(kind: 'picker' | 'list'): void {
    store.setState({ reactionSheet: { kind, message } });
  }

  return (
    <View style={styles.bar}>
      {message.reactions.map(({ emoji, userIds }) => {
        const isOwn = userIds.includes(account.userId);
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={isOwn}
            aria-label={t('chat.reactionLabel', { emoji, count: userIds.length })}
            hitSlop={CHIP_HIT_SLOP}
            onPress={() =>
              scope.canParticipate
                ? setReaction(account, message.id, emoji, !isOwn)
                : openSheet('list')
            }
            onLongPress={() => openSheet('list')}
            style={[styles.chip, isOwn && styles.ownChip]}
          >
            <Text variant="footnote">{emoji}</Text>
            <Text variant="footnote" font="semibold" color={isOwn ? 'primaryText' : 'textMuted'}>
              {formatNumber(userIds.length)}
            </Text>
          </Touchable>
        );
      })}
      {scope.canParticipate && (
        <Touchable
          aria-label={t('chat.addReaction')}
          hitSlop={CHIP_HIT_SLOP}
          onPress={() => openSheet('picker')}
          style={styles.chip}
        >
          <Icon icon={SmileyIcon} color="textMuted" size={16} />
        </Touchable>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.surfaceCard,
    backgroundColor: colors.surfaceCard,
  },
  ownChip: { borderColor: colors.primaryText, backgroundColor: colors.primaryTint },
}));
