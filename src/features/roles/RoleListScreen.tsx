import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Community, Role } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { ItemCard } from '@/features/communities/settings/ItemCard';
import { DragHandle, SortableList } from '@/features/communities/settings/SortableList';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { sizes, spacing } from '@/theme/metrics';

import { isEveryoneRole } from './roleDetails';
import { RoleIcon } from './RoleIcon';
import { useMoveRoleMutation } from './roleMutations';

export function RoleListScreen({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const moveMutation = useMoveRoleMutation(community.id);
  const customRoles = community.roles.filter((role) => !isEveryoneRole(role));
  const movableRoles = customRoles.filter((role) => role.isBelowViewer);
  // Aligns the icons of the fixed roles with those of the movable ones.
  const handleSpacer = movableRoles.length > 0 && <View style={styles.handleSpacer} />;

  function moveToIndex(role: Role, index: number): void {
    if (movableRoles[index]) moveMutation.mutate({ role, position: movableRoles.length - index });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('roles.title')}
        actions={
          <IconButton
            icon={PlusIcon}
            label={t('roles.create')}
            color="primaryText"
            onPress={() => router.push(`/communities/${community.id}/settings/roles/new`)}
          />
        }
      />
      <ConnectionBanner />
      <SortableList
        items={movableRoles}
        getItemKey={(role) => role.id}
        onMove={moveToIndex}
        renderItem={(role, index) => (
          <RoleCard
            role={role}
            dragHandle={
              <DragHandle
                itemName={role.name}
                onMoveBy={(offset) => moveToIndex(role, index + offset)}
              />
            }
          />
        )}
        header={
          <>
            <Text variant="footnote" color="textMuted" style={styles.hint}>
              {t(customRoles.length > 0 ? 'roles.reorderHint' : 'roles.emptyHint')}
            </Text>
            {customRoles
              .filter((role) => !role.isBelowViewer)
              .map((role) => (
                <RoleCard key={role.id} role={role} dragHandle={handleSpacer} />
              ))}
          </>
        }
        footer={community.roles.filter(isEveryoneRole).map((role) => (
          <RoleCard key={role.id} role={role} dragHandle={handleSpacer} />
        ))}
      />
    </Screen>
  );
}

function RoleCard({ role, dragHandle }: { role: Role; dragHandle?: ReactNode }): ReactNode {
  const { t } = useTranslation();

  function getDescription(): string {
    if (!role.isBelowViewer) return t('roles.locked');
    if (isEveryoneRole(role)) return t('roles.everyoneDescription');
    if (role.permissions.includes('administrator'))
      return t('roles.permissions.administrator.title');
    return t('roles.permissionCount', { count: role.permissions.length });
  }

  function openEditor(): void {
    router.push(`/communities/${role.communityId}/settings/roles/${role.id}`);
  }

  return (
    <ItemCard
      icon={<RoleIcon role={role} />}
      name={role.name}
      description={getDescription()}
      onEdit={role.isBelowViewer ? openEditor : undefined}
      dragHandle={dragHandle}
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.sm },
  handleSpacer: { width: sizes.control },
});
