import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { type IconComponent, IconTile } from './Icon';
import { Text } from './Text';

type StateViewProps = {
  title: string;
  description: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon, and makes the actions full width. */
  illustration?: ReactNode;
  /** The buttons for what to do next. */
  children?: ReactNode;
};

/** The empty, error or offline state of a screen. */
export function StateView({
  title,
  description,
  icon,
  tone,
  illustration,
  children,
}: StateViewProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {illustration}
      {icon && <IconTile icon={icon} tone={tone} size={72} />}
      <View style={styles.text}>
        <Text role="heading" variant="headline" isCentered>
          {title}
        </Text>
        <Text variant={illustration ? 'footnote' : 'body'} color="textMuted" isCentered>
          {description}
        </Text>
      </View>
      <View style={[styles.actions, Boolean(illustration) && styles.fullWidth]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
  },
  text: { maxWidth: 300, gap: spacing.sm },
  actions: { minWidth: 160, gap: spacing.sm },
  fullWidth: { alignSelf: 'stretch' },
});
