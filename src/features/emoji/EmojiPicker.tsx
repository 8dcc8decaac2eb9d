import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SearchField } from '@/components/SearchField';
import { SheetBottomSpacer } from '@/components/Sheet';
import { Span, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { type Emoji, EMOJI_CATEGORIES, listEmoji, searchEmoji } from './emojiCatalog';

type EmojiPickerProps = {
  /** Offered in a row above the search field. */
  quickEmoji?: string[];
  onSelect: (emoji: string) => void;
};

/** The content of a `SheetFrame` of fixed height. */
export function EmojiPicker({ quickEmoji, onSelect }: EmojiPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const [searchText, setSearchText] = useState('');
  const [categoryKey, setCategoryKey] = useState<string>(EMOJI_CATEGORIES[0].key);
  const gridWidth = useWindowDimensions().width - 2 * spacing.sm;
  const columnCount = Math.floor(gridWidth / sizes.control);
  const isSearching = searchText.trim() !== '';

  return (
    <View role="dialog" aria-label={t('chat.emojiPicker')} aria-modal style={styles.picker}>
      <View style={styles.header}>
        {quickEmoji && (
          <View style={styles.row}>
            {quickEmoji.map((emoji) => (
              <Touchable key={emoji} onPress={() => onSelect(emoji)} style={styles.quickEmoji}>
                <EmojiGlyph emoji={emoji} size={24} />
              </Touchable>
            ))}
          </View>
        )}
        <SearchField
          label={t('chat.searchEmoji')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {!isSearching && (
          <View role="tablist" style={styles.row}>
            {EMOJI_CATEGORIES.map(({ key, symbol }) => (
              <Touchable
                key={key}
                role="tab"
                aria-label={t(`chat.emojiCategories.${key}`)}
                aria-selected={key === categoryKey}
                hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
                onPress={() => setCategoryKey(key)}
                style={[styles.category, key === categoryKey && styles.selectedCategory]}
              >
                <EmojiGlyph emoji={symbol} size={17} />
              </Touchable>
            ))}
          </View>
        )}
      </View>
      <BottomSheetFlatList<Emoji>
        // A new key starts each category at its top, and FlatList needs one to change columns.
        key={`${categoryKey}:${columnCount}`}
        data={isSearching ? searchEmoji(searchText) : listEmoji(categoryKey)}
        numColumns={columnCount}
        keyExtractor={({ emoji }) => emoji}
        renderItem={({ item }) => (
          <Touchable
            aria-label={item.name}
            feedback="highlight"
            onPress={() => onSelect(item.emoji)}
            style={[styles.cell, { width: gridWidth / columnCount }]}
          >
            <EmojiGlyph emoji={item.emoji} size={28} />
          </Touchable>
        )}
        ListEmptyComponent={
          <Text color="textMuted" isCentered style={styles.noResults}>
            {t('chat.noEmojiFound')}
          </Text>
        }
        ListFooterComponent={SheetBottomSpacer}
        contentContainerStyle={styles.grid}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

function EmojiGlyph({ emoji, size }: { emoji: string; size: number }): ReactNode {
  return (
    <Span font="regular" color="textPrimary" allowFontScaling={false} style={{ fontSize: size }}>
      {emoji}
    </Span>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const themedStyles = createThemedStyles((colors) => ({
  picker: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  quickEmoji: {
    ...centered,
    width: 46,
    height: 46,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceCard,
  },
  category: { ...centered, flex: 1, height: 36, borderRadius: radius.md },
  selectedCategory: { backgroundColor: colors.primaryTint },
  grid: { paddingHorizontal: spacing.sm },
  cell: { ...centered, height: sizes.control, borderRadius: radius.md },
  noResults: { padding: spacing.xl },
}));
