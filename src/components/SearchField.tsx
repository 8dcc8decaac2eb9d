import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { Icon } from './Icon';
import { ThemedTextInput } from './TextField';
import { Touchable } from './Touchable';

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  maxLength?: number;
};

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(searchFieldStyles);
  return (
    <View style={styles.frame}>
      <Icon icon={MagnifyingGlassIcon} color="textMuted" size={18} />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label={t('common.clear')}
          hitSlop={13}
          onPress={() => inputProps.onChangeText('')}
        >
          <Icon icon={XCircleIcon} color="textMuted" size={18} weight="fill" />
        </Touchable>
      )}
    </View>
  );
}

export const searchFieldStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
  input: { minHeight: 40, paddingVertical: spacing.sm },
}));
