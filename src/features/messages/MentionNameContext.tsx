import { createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { UserName } from '@/features/users/UserName';

import type { Mention } from './mentions';

/** Renders the name of a user, role or channel. A community provides its own, with nicknames. */
export const MentionNameContext = createContext<(mention: Mention) => ReactNode>((mention) => (
  <DefaultMentionName {...mention} />
));

/** The name as bare text, for use inside `Text`. */
export function MentionName(mention: Mention): ReactNode {
  const renderName = useContext(MentionNameContext);
  return renderName(mention);
}

/** The name with its "@" or "#". */
export function MentionLabel(mention: Mention): ReactNode {
  return (
    <>
      {mention.kind === 'channel' ? '#' : '@'}
      <MentionName {...mention} />
    </>
  );
}

function DefaultMentionName({ kind, id }: Mention): ReactNode {
  const { t } = useTranslation();
  return kind === 'user' ? <UserName userId={id} /> : t(`chat.unknownMention.${kind}`);
}
