import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { SectionHeader } from './SectionHeader';

type CardProps = { title?: string; children: ReactNode };

/** A group of rows with dividers between them. */
export function Card({ title, children }: CardProps): ReactNode {
  const styles = useStyles(themedStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} style={styles.title} />}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  title: { paddingTop: spacing.xs, paddingHorizontal: 14 },
  card: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: 14, backgroundColor: colors.divider },
}));
