import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';

import { radius, sizes, spacing } from '@/theme/metrics';
import { useThemeScheme } from '@/theme/ThemeContext';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';
import { fonts, textStyles } from '@/theme/typography';

import { Icon } from './Icon';

/** Rendered once at the root. `showToast` adds to it. */
export function ToastHost(): ReactNode {
  const scheme = useThemeScheme();
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Toaster
      theme={scheme}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
      position={isKeyboardVisible ? 'top-center' : 'bottom-center'}
      offset={insets.bottom + sizes.tabBar + spacing.md}
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        toastContentStyle: styles.content,
      }}
      icons={{
        success: <Icon icon={CheckCircleIcon} color="successText" weight="fill" />,
        warning: <Icon icon={WarningCircleIcon} color="warningText" weight="fill" />,
        error: <Icon icon={WarningCircleIcon} color="dangerText" weight="fill" />,
      }}
    />
  );
}

/** The default overlay confines VoiceOver to the toast for as long as it is shown. */
function NonModalOverlay({ children }: { children: ReactNode }): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  toast: {
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
  },
  content: { alignItems: 'center', gap: spacing.sm },
  title: {
    ...textStyles.body,
    fontFamily: fonts.medium,
    fontWeight: 'normal',
    color: colors.textPrimary,
  },
}));
