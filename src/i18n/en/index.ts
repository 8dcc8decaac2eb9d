import { accountSettings, accountSettingsErrors } from './accountSettings';
import { attachmentErrors, attachments } from './attachments';
import { auth, authErrors } from './auth';
import { callErrors, calls } from './calls';
import { channelErrors, channels } from './channels';
import { chat, chatErrors } from './chat';
import { common, commonErrors, time } from './common';
import { communities, communityErrors } from './communities';
import { conversations } from './conversations';
import { friendErrors, friends } from './friends';
import { groupErrors, groups } from './groups';
import { privacy } from './privacy';
import { profile } from './profile';
import { roleErrors, roles } from './roles';
import { servers } from './servers';
import { settings } from './settings';

export const en = {
  accountSettings,
  attachments,
  auth,
  calls,
  channels,
  chat,
  common,
  communities,
  conversations,
  friends,
  groups,
  privacy,
  profile,
  roles,
  servers,
  settings,
  time,
  // User text by API error code.
  errors: {
    ...accountSettingsErrors,
    ...attachmentErrors,
    ...authErrors,
    ...callErrors,
    ...channelErrors,
    ...chatErrors,
    ...commonErrors,
    ...communityErrors,
    ...friendErrors,
    ...groupErrors,
    ...roleErrors,
  },
};
