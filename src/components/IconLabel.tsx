import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

/** A muted line of text after a small icon. */
export function IconLabel({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color="textMuted" size={15} />
      <Text variant="footnote" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
