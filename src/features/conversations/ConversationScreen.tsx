import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SideDrawer } from '@/components/SideDrawer';
import { CallButtons } from '@/features/calls/CallButtons';
import { ChatFallbackScreen } from '@/features/chat/ChatFallbackScreen';
import { ChatView } from '@/features/chat/ChatView';
import { BubbleSkeleton } from '@/features/chat/list/ChatSkeleton';
import { useLeaveWhenNotFound } from '@/features/connection/useLeaveWhenNotFound';
import { useBlockedUserIds } from '@/features/privacy/blocks';
import { useDisclosure } from '@/hooks/useDisclosure';

import { createConversationChatScope } from './conversationChatScope';
import { getDmPartner } from './conversationDetails';
import { ConversationDrawer } from './ConversationDrawer';
import { ConversationHeading } from './ConversationHeading';
import { useConversationQuery } from './conversationQueries';

type ConversationScreenProps = { conversationId: string; targetSequenceNumber: number | null };

export function ConversationScreen({
  conversationId,
  targetSequenceNumber,
}: ConversationScreenProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useConversationQuery(conversationId);
  const conversation = query.data;
  const drawer = useDisclosure();
  const blockedIds = useBlockedUserIds();
  const partner = conversation && getDmPartner(conversation, account.userId);
  const blockedReason = partner && blockedIds.has(partner.id) ? t('privacy.composerBlocked') : null;
  const deletedReason = partner?.isDeleted ? t('conversations.partnerDeleted') : null;
  const composerDisabledReason = deletedReason ?? blockedReason;
  const scope = useMemo(
    () =>
      conversation && {
        ...createConversationChatScope(account, conversation),
        composerDisabledReason,
        canParticipate: composerDisabledReason === null,
      },
    [account, conversation, composerDisabledReason],
  );
  useLeaveWhenNotFound(query.error, t('conversations.noLongerMember'));

  if (!conversation || !scope) {
    return <ChatFallbackScreen query={query} skeleton={<BubbleSkeleton />} />;
  }
  return (
    <SideDrawer disclosure={drawer} content={<ConversationDrawer conversation={conversation} />}>
      <Screen>
        <ScreenHeader
          title={<ConversationHeading conversation={conversation} onPress={drawer.open} />}
          actions={
            <>
              {!partner?.isDeleted && <CallButtons conversationId={conversation.id} />}
              <IconButton
                icon={conversation.kind === 'group' ? UsersIcon : InfoIcon}
                label={t('conversations.details')}
                color="primaryText"
                onPress={drawer.open}
              />
            </>
          }
        />
        <ChatView scope={scope} targetSequenceNumber={targetSequenceNumber} />
      </Screen>
    </SideDrawer>
  );
}
