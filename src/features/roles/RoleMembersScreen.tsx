import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import type { Community, Role } from '@/api/generated';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SelectionMark } from '@/components/SelectionMark';
import { StateView } from '@/components/StateView';
import { TopTabs } from '@/components/TopTabs';
import { MemberRow } from '@/features/communities/members/MemberRow';
import {
  type ListedMemberProps,
  SearchableMemberList,
} from '@/features/communities/members/SearchableMemberList';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';

import { useRoleAssignmentMutation } from './roleMutations';

type RoleMembersScreenProps = { community: Community; role: Role };

export function RoleMembersScreen({ community, role }: RoleMembersScreenProps): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'holders' | 'all'>('holders');
  return (
    <Screen>
      <ScreenHeader title={role.name} />
      <TopTabs
        tabs={[
          { key: 'holders', label: t('roles.members.tabs.holders') },
          { key: 'all', label: t('roles.members.tabs.all') },
        ]}
        selectedKey={tab}
        onSelect={setTab}
      />
      <ConnectionBanner />
      <SearchableMemberList
        key={tab}
        community={community}
        roleId={tab === 'holders' ? role.id : undefined}
        renderRow={(props) => <AssignmentRow key={props.member.user.id} {...props} role={role} />}
        emptyState={
          <StateView
            icon={UsersIcon}
            title={t('roles.members.emptyTitle')}
            description={t('roles.members.emptyDescription')}
          >
            <Button label={t('roles.members.add')} onPress={() => setTab('all')} />
          </StateView>
        }
      />
    </Screen>
  );
}

function AssignmentRow({ role, ...rowProps }: ListedMemberProps & { role: Role }): ReactNode {
  const { community, member } = rowProps;
  const isSelf = member.user.id === useAccount().userId;
  const { mutate, isPending, variables } = useRoleAssignmentMutation(community.id);
  const isAssigned = isPending ? variables.isAssigned : member.roleIds.includes(role.id);
  return (
    <MemberRow
      {...rowProps}
      role="checkbox"
      aria-checked={isAssigned}
      disabled={!member.isBelowViewer && !isSelf}
      trailing={<SelectionMark isSelected={isAssigned} />}
      onPress={() => mutate({ userId: member.user.id, roleId: role.id, isAssigned: !isAssigned })}
    />
  );
}
