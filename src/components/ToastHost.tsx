import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
