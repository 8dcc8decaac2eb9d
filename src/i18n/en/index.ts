import { attachmentErrors, attachments } from './attachments';
import { auth, authErrors } from './auth';
import { callErrors, calls } from './calls';
import { chat, chatErrors } from './chat';
import { common, commonErrors, time } from './common';
import { conversations } from './conversations';
import { friendErrors, friends } from './friends';
import { groupErrors, groups } from './groups';
import { servers } from './servers';
import { settings } from './settings';

export const en = {
  attachments,
  auth,
  calls,
  chat,
  common,
  conversations,
  friends,
  groups,
  servers,
  settings,
  time,
  // User text by API error code.
  errors: {
    ...attachmentErrors,
    ...authErrors,
    ...callErrors,
    ...chatErrors,
    ...commonErrors,
    ...friendErrors,
    ...groupErrors,
  },
};
