import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/theme/metrics';

type CategoryChipsProps = {
  categories: string[];
  selectedCategory: string;
  onSelect: (category: string) => void;
};

export function CategoryChips({
  categories,
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactNode {
  return (
    <View style={styles.chips}>
      {categories.map((category) => (
        <Button
          key={category}
          label={category}
          variant={category === selectedCategory ? 'soft' : 'subtle'}
          isCompact
          onPress={() => onSelect(category)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
