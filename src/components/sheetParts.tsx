import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

export const CORNER_RADII = { borderTopLeftRadius: 24, borderTopRightRadius: 24 };

/** iOS hides only the siblings of a modal view, so `aria-modal` inside the sheet is not enough. */
export function VoiceOverContainer({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View accessibilityViewIsModal style={useStyles(themedStyles).container}>
      {children}
    </View>
  );
}

type BackdropProps = BottomSheetBackdropProps & {
  /** Replaces closing the sheet. */
  onPress?: () => void;
};

export function Backdrop(props: BackdropProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={props.onPress ? 0 : 'close'}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      style={[props.style, styles.backdrop]}
    />
  );
}

export function Background(): ReactNode {
  return <View style={useStyles(themedStyles).background} />;
}

export function Handle(): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

export function FloatingHandle(): ReactNode {
  const styles = useStyles(themedStyles);
  return <View style={[styles.handleIndicator, styles.floatingIndicator]} />;
}

const themedStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    ...CORNER_RADII,
    position: 'absolute',
    inset: 0,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceBase,
  },
  handle: { alignItems: 'center', padding: spacing.sm },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: radius.full,
    opacity: 0.6,
    backgroundColor: colors.textMuted,
  },
  floatingIndicator: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    backgroundColor: colors.textOnFill,
  },
}));
