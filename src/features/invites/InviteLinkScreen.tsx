import { attempt } from 'es-toolkit/util';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveSession } from '@/account/sessionStore';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { parseServerAddress } from '@/features/servers/serverAddress';
import { navigateBack } from '@/lib/navigation';
import { useServices } from '@/services/Services';

import { CloseLinkButton } from './CloseLinkButton';
import { isInviteCode } from './inviteLink';
import { setPendingInvite } from './pendingInvite';
import { ServerConfirmationScreen } from './ServerConfirmationScreen';

type InviteLinkScreenProps = { serverAddress: string; code: string };

/** The target of an invite link. Both props come from the link, so neither is trusted. */
export function InviteLinkScreen({ serverAddress, code }: InviteLinkScreenProps): ReactNode {
  const { t } = useTranslation();
  const { hostedServiceUrl } = useServices();
  const activeBaseUrl = useActiveSession()?.server.baseUrl;
  const [, baseUrl] = attempt(() =>
    serverAddress === hostedServiceUrl ? hostedServiceUrl : parseServerAddress(serverAddress),
  );
  if (baseUrl === null) return <BrokenLinkScreen description={t('invites.link.invalidServer')} />;
  if (!isInviteCode(code)) return <BrokenLinkScreen description={t('errors.invalid_invite')} />;
  if (baseUrl === activeBaseUrl) return <PreviewRedirect baseUrl={baseUrl} code={code} />;
  return <ServerConfirmationScreen baseUrl={baseUrl} code={code} />;
}

function PreviewRedirect({ baseUrl, code }: { baseUrl: string; code: string }): ReactNode {
  useEffect(() => {
    setPendingInvite({ baseUrl, code });
    navigateBack();
  }, [baseUrl, code]);
  return null;
}

function BrokenLinkScreen({ description }: { description: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        icon={LinkBreakIcon}
        tone="warning"
        title={t('invites.link.brokenTitle')}
        description={description}
      >
        <CloseLinkButton label={t('common.close')} />
      </StateView>
    </Screen>
  );
}
