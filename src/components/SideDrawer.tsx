import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Disclosure } from '@/hooks/useDisclosure';
import { useScreenBackHandler } from '@/hooks/useScreenBackHandler';
import { sizes } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type SideDrawerProps = { disclosure: Disclosure; content: ReactNode; children: ReactNode };

/** A drawer that slides over the screen from the right. Its content is mounted while visible. */
export function SideDrawer({ disclosure, content, children }: SideDrawerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  // On a narrow phone, the backdrop must stay wide enough to tap.
  const width = Math.min(sizes.drawer, useWindowDimensions().width - sizes.touchTarget);
  const [isOnScreen, setIsOnScreen] = useState(false);
  useScreenBackHandler(disclosure.isOpen, disclosure.close);
  return (
    <Drawer
      open={disclosure.isOpen}
      onOpen={disclosure.open}
      onClose={disclosure.close}
      onGestureStart={() => setIsOnScreen(true)}
      onTransitionStart={() => setIsOnScreen(true)}
      onTransitionEnd={(isClosing) => setIsOnScreen(!isClosing)}
      drawerPosition="right"
      drawerType="front"
      swipeEdgeWidth={sizes.drawerSwipeEdge}
      overlayAccessibilityLabel={t('common.close')}
      style={styles.container}
      overlayStyle={styles.overlay}
      drawerStyle={[styles.drawer, { width }]}
      renderDrawerContent={() =>
        (disclosure.isOpen || isOnScreen) && (
          <View
            role="complementary"
            style={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
          >
            {content}
          </View>
        )
      }
    >
      {children}
    </Drawer>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden' },
  overlay: { backgroundColor: colors.scrim },
  drawer: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceBase,
  },
  content: { flex: 1 },
}));
