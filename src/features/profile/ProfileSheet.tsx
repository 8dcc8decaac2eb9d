import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { SheetBottomSpacer, SheetFrame } from '@/components/Sheet';
import { useCommunityQuery } from '@/features/communities/communityQueries';
import { useMemberQuery } from '@/features/communities/memberQueries';
import { getProfileSheetStore } from '@/features/users/profileTarget';

import { ProfileContent } from './ProfileContent';

/** Rendered once for the account. `useOpenProfile` opens it. */
export function ProfileSheet(): ReactNode {
  const store = getProfileSheetStore(useAccount());
  const { target, isOpen } = useStore(store);
  if (!target) return null;
  const { userId, communityId } = target;
  return (
    <SheetFrame isOpen={isOpen} onClose={() => store.setState({ isOpen: false })} hasFloatingHandle>
      <BottomSheetScrollView>
        {communityId ? (
          <MemberProfileContent userId={userId} communityId={communityId} />
        ) : (
          <ProfileContent userId={userId} />
        )}
        <SheetBottomSpacer />
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

type MemberProfileContentProps = { userId: string; communityId: string };

function MemberProfileContent({ userId, communityId }: MemberProfileContentProps): ReactNode {
  const allRoles = useCommunityQuery(communityId).data?.roles ?? [];
  const member = useMemberQuery(communityId, userId).data;
  const community = {
    id: communityId,
    nickname: member?.nickname ?? null,
    roles: allRoles.filter(({ id }) => member?.roleIds.includes(id)),
  };
  return <ProfileContent userId={userId} community={community} />;
}
