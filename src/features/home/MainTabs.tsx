import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/Badge';
import { Icon, type IconComponent } from '@/components/Icon';
import { ActiveCallBar } from '@/features/calls/CallBar';
import { useReceivedRequestCount } from '@/features/friends/friendQueries';
import { useUnreadActivityCount } from '@/features/sync/readState';
import { sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';
import { textStyles } from '@/theme/typography';

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const requestCount = useReceivedRequestCount();
  const activityCount = useUnreadActivityCount();
  return (
    <Tabs
      tabBar={(props) => (
        <>
          <ActiveCallBar />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: sizes.tabBar + insets.bottom }],
      }}
    >
      <Tabs.Screen
        name="index"
        options={{
          title: t('common.tabs.home'),
          tabBarIcon: ({ focused }) => <TabIcon icon={ChatsCircleIcon} isFocused={focused} />,
        }}
      />
      <Tabs.Screen
        name="friends"
        options={{
          title: t('common.tabs.friends'),
          tabBarIcon: ({ focused }) => (
            <TabIcon icon={UsersIcon} isFocused={focused} badgeCount={requestCount} />
          ),
        }}
      />
      <Tabs.Screen
        name="activity"
        options={{
          title: t('activity.title'),
          tabBarIcon: ({ focused }) => (
            <TabIcon icon={BellIcon} isFocused={focused} badgeCount={activityCount} />
          ),
        }}
      />
      <Tabs.Screen
        name="you"
        options={{
          title: t('common.tabs.you'),
          tabBarIcon: ({ focused }) => <TabIcon icon={UserCircleIcon} isFocused={focused} />,
        }}
      />
    </Tabs>
  );
}

type TabIconProps = { icon: IconComponent; isFocused: boolean; badgeCount?: number };

function TabIcon({ icon, isFocused, badgeCount = 0 }: TabIconProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View>
      <Icon
        icon={icon}
        size={26}
        color={isFocused ? 'primaryText' : 'textMuted'}
        weight={isFocused ? 'fill' : 'regular'}
      />
      <Badge count={badgeCount} ringColor="surfaceSunken" style={styles.badge} />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  tabBar: {
    paddingTop: spacing.xxs,
    elevation: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceSunken,
  },
  label: { ...textStyles.caption, fontWeight: 'normal' },
  badge: { position: 'absolute', top: -3, left: 18 },
}));
