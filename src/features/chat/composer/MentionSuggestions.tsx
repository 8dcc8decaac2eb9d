import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import { Span, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { MentionQuery } from '@/features/messages/mentions';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { useChat } from '../ChatContext';
import type { MentionSuggestion } from '../ChatScope';

type MentionSuggestionsProps = {
  query: MentionQuery;
  onSelect: (suggestion: MentionSuggestion) => void;
  /** A label that is typed out counts as a mention without being picked from the list. */
  onTypedInFull: (suggestion: MentionSuggestion) => void;
};

export function MentionSuggestions({
  query,
  onSelect,
  onTypedInFull,
}: MentionSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { scope } = useChat();
  const typedLabel = query.trigger + query.text;
  const { data: suggestions = [] } = useQuery({
    queryKey: ['scopes', scope.id, 'mentionSuggestions', typedLabel],
    queryFn: () => scope.suggestMentions(query),
    placeholderData: keepPreviousData,
    // A suggestion holds a React element, which cannot be compared as JSON.
    structuralSharing: false,
    ...TRANSIENT_QUERY_OPTIONS,
  });

  const exactMatch = suggestions.find(({ label }) => label === typedLabel);
  const reportExactMatch = useEffectEvent(onTypedInFull);
  useEffect(() => {
    if (exactMatch) reportExactMatch(exactMatch);
  }, [exactMatch]);

  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      role="menu"
      aria-label={t('chat.mentionSuggestions')}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {suggestions.map((suggestion) => (
        <Touchable
          key={suggestion.mention.id}
          role="menuitem"
          feedback="highlight"
          onPress={() => onSelect(suggestion)}
          style={styles.row}
        >
          {suggestion.picture}
          <Text numberOfLines={1} style={styles.text}>
            <Span font="semibold">{suggestion.title}</Span>
            {suggestion.mention.kind === 'user' && (
              <Span color="textMuted">{`  ${suggestion.label}`}</Span>
            )}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  list: {
    maxHeight: sizes.touchTarget * 4.5,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceCard,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
}));
