import { type Href, router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { searchFieldStyles } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/metrics';
import { useStyles } from '@/theme/themedStyles';

type SearchButtonProps = { href: Href; style?: StyleProp<ViewStyle> };

/** Looks like a search field, and opens the search screen at `href`. */
export function SearchButton({ href, style }: SearchButtonProps): ReactNode {
  const { t } = useTranslation();
  const { frame } = useStyles(searchFieldStyles);
  return (
    <Touchable
      hitSlop={spacing.xs}
      onPress={() => router.navigate(href)}
      style={[frame, styles.button, style]}
    >
      <Icon icon={MagnifyingGlassIcon} color="textMuted" size={18} />
      <Text color="textMuted">{t('search.title')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minHeight: 36 } });
