import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { Share } from 'react-native';

import type { Invite } from '@/api/generated';
import { showToast } from '@/components/toast';

export async function copyInviteLink(invite: Invite): Promise<void> {
  await setStringAsync(invite.url);
  showToast('success', t('invites.copied'));
}

/** Copies the link instead if the system's share sheet fails to open. */
export async function shareInviteLink(invite: Invite, communityName: string): Promise<void> {
  const message = t('invites.shareMessage', { name: communityName, url: invite.url });
  await Share.share({ message }).catch(() => copyInviteLink(invite));
}
