import { type Href, router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type SearchButtonProps = { href: Href; style?: StyleProp<ViewStyle> };

/** Looks like a search field, and opens the search screen at `href`. */
export function SearchButton({ href, style }: SearchButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  return (
    <Touchable
      hitSlop={spacing.xs}
      onPress={() => router.navigate(href)}
      style={[styles.button, style]}
    >
      <Icon icon={MagnifyingGlassIcon} color="textMuted" size={18} />
      <Text color="textMuted">{t('search.title')}</Text>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
}));
