import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/lib/navigation';
import { sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = {
  /** A string, or a custom element such as an avatar with a name. */
  title?: ReactNode;
  actions?: ReactNode;
};

export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  return (
    <View style={[styles.header, title !== undefined && styles.divided]}>
      <IconButton icon={CaretLeftIcon} label={t('common.back')} onPress={navigateBack} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="headline" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  divided: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  title: { flex: 1 },
}));
