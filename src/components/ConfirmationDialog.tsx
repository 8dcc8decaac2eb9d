import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { Button } from './Button';
import { answerConfirmation, useConfirmationStore } from './confirmAction';
import { Text } from './Text';
import { TopmostModal } from './TopmostModal';

/** Rendered once at the root. `confirmAction` opens it. */
export function ConfirmationDialog(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { options, resolve } = useConfirmationStore();
  if (!options) return null;
  return (
    <TopmostModal
      label={options.title}
      isVisible={resolve !== null}
      onRequestClose={() => answerConfirmation(false)}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.container}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View style={styles.dialog}>
          <Text role="heading" variant="headline">
            {options.title}
          </Text>
          <Text color="textMuted">{options.message}</Text>
          <View style={styles.actions}>
            <Button
              label={t('common.cancel')}
              variant="neutral"
              onPress={() => answerConfirmation(false)}
              style={styles.action}
            />
            <Button
              label={options.confirmLabel}
              variant={options.variant ?? 'danger'}
              onPress={() => answerConfirmation(true)}
              style={styles.action}
            />
          </View>
        </View>
      </ScrollView>
    </TopmostModal>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: 20,
    borderRadius: radius.xl,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceCard,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  // The buttons share a row evenly, and stack when a label needs more than half of it.
  action: { flexGrow: 1, minWidth: '48%' },
}));
