import { accountSettings, accountSettingsErrors } from './accountSettings';
import { activity } from './activity';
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
import { inviteErrors, invites } from './invites';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { pinErrors, pins } from './pins';
import { privacy } from './privacy';
import { profile } from './profile';
import { reportErrors, reports } from './reports';
import { roleErrors, roles } from './roles';
import { search } from './search';
import { servers } from './servers';
import { settings } from './settings';

export const en = {
  accountSettings,
  activity,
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
  invites,
  moderation,
  notifications,
  pins,
  privacy,
  profile,
  reports,
  roles,
  search,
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
    ...inviteErrors,
    ...pinErrors,
    ...reportErrors,
    ...roleErrors,
  },
};
