import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UndeliverableMessagesButton } from '@/features/chat/undeliverable/UndeliverableMessagesButton';
import { CommunityPanel } from '@/features/communities/CommunityPanel';
import { useSelectedCommunity } from '@/features/communities/communitySelection';
import { ConversationListPanel } from '@/features/conversations/ConversationListPanel';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { Rail } from './Rail';

export function HomeScreen(): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const community = useSelectedCommunity();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.xs }]}>
      <Rail selectedCommunityId={community?.id} />
      <View style={styles.panel}>
        {community ? (
          <CommunityPanel key={community.id} summary={community} />
        ) : (
          <ConversationListPanel />
        )}
        <UndeliverableMessagesButton />
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surfaceSunken },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderCurve: 'continuous',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceBase,
  },
}));
