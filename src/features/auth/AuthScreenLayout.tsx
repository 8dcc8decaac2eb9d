import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getServerAddress } from '@/account/Server';
import { Icon } from '@/components/Icon';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Span, Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useSelectedServer } from '@/features/servers/serverSelection';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

type AuthScreenLayoutProps = {
  title: string;
  description?: string;
  children: ReactNode;
  submitButton: ReactNode;
  alternative?: { prompt: string; label: string; onPress: () => void };
};

export function AuthScreenLayout({
  title,
  description,
  children,
  submitButton,
  alternative,
}: AuthScreenLayoutProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { server } = useSelectedServer();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <View style={styles.heading}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <View style={styles.serverChip}>
            <Icon icon={LockSimpleIcon} color="successText" size={14} weight="fill" />
            <Text variant="footnote" font="semibold" style={styles.serverText}>
              {server.name}
              <Span color="textMuted" font="medium">{`  ${getServerAddress(server)}`}</Span>
            </Text>
          </View>
        </View>
        {description !== undefined && <Text color="textMuted">{description}</Text>}
        <View style={styles.fields}>{children}</View>
        {submitButton}
        {alternative && (
          <View style={styles.alternative}>
            <Text color="textMuted">{alternative.prompt}</Text>
            <TextButton label={alternative.label} onPress={alternative.onPress} />
          </View>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  heading: { alignItems: 'flex-start', gap: spacing.sm, marginTop: -spacing.md },
  serverChip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceCard,
  },
  serverText: { flexShrink: 1 },
  fields: { flexGrow: 1, gap: spacing.lg, marginTop: spacing.sm },
  alternative: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
