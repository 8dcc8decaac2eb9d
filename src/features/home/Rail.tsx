import { router } from 'expo-router';
import { ChatTeardropIcon } from 'phosphor-react-native/src/icons/ChatTeardrop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { RailItem } from './RailItem';

export function Rail(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  return (
    <ScrollView style={styles.rail} showsVerticalScrollIndicator={false}>
      <RailItem label={t('conversations.title')} isSelected onPress={() => router.navigate('/')}>
        <View style={styles.messagesIcon}>
          <Icon icon={ChatTeardropIcon} color="textOnFill" size={22} weight="fill" />
        </View>
      </RailItem>
      <View style={styles.divider} />
    </ScrollView>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  rail: { width: sizes.rail, flexGrow: 0 },
  messagesIcon: {
    width: sizes.railIcon,
    height: sizes.railIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.primaryFill,
  },
  divider: {
    width: 28,
    height: 1,
    alignSelf: 'center',
    marginVertical: spacing.xs,
    backgroundColor: colors.divider,
  },
}));
