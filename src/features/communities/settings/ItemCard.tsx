import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type ItemCardProps = {
  icon: ReactNode;
  name: string;
  description?: string;
  /** Without it, the item shows a lock. */
  onEdit?: () => void;
  dragHandle?: ReactNode;
};

/** A channel or role in its management list. */
export function ItemCard({
  icon,
  name,
  description,
  onEdit,
  dragHandle,
}: ItemCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const content = (
    <>
      {icon}
      <View style={styles.text}>
        <Text font="medium" numberOfLines={1}>
          {name}
        </Text>
        {Boolean(description) && (
          <Text variant="footnote" color="textMuted" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      <Icon icon={onEdit ? PencilSimpleIcon : LockSimpleIcon} color="textMuted" size={16} />
    </>
  );
  const contentStyle = [styles.content, !dragHandle && styles.withoutHandle];
  return (
    <View style={styles.card}>
      {onEdit ? (
        <Touchable
          aria-label={t('communities.settings.edit', { name })}
          onPress={() => onEdit()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {dragHandle}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
  content: {
    flex: 1,
    minHeight: sizes.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: spacing.sm,
  },
  withoutHandle: { paddingRight: spacing.lg },
  text: { flex: 1 },
}));
