import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { CommunitySummary, CurrentUser } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { InlineError } from '@/components/InlineError';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsRow } from '@/components/SettingsRow';
import { SettingsSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { CurrentPasswordField } from '@/features/auth/credentialFields';
import { useCommunityListQuery } from '@/features/communities/communityQueries';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryContent } from '@/features/connection/QueryContent';
import { useCurrentUserQuery } from '@/features/users/userQueries';
import { spacing } from '@/theme/metrics';

import { OwnedCommunityRow } from './OwnedCommunityRow';
import { useDeleteAccountForm } from './useDeleteAccountForm';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const userQuery = useCurrentUserQuery();
  const communitiesQuery = useCommunityListQuery();
  return (
    <Screen>
      <ScreenHeader title={t('accountSettings.deletion.title')} />
      <ConnectionBanner />
      <QueryContent query={userQuery} skeleton={<SettingsSkeleton rowCounts={[3, 1]} />}>
        {(user) => (
          <QueryContent query={communitiesQuery} skeleton={<SettingsSkeleton rowCounts={[3, 1]} />}>
            {(communities) => (
              <DeleteAccountForm
                user={user}
                communities={communities.filter(({ ownerId }) => ownerId === user.id)}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

type DeleteAccountFormProps = { user: CurrentUser; communities: CommunitySummary[] };

function DeleteAccountForm({ user, communities }: DeleteAccountFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, formError } = useDeleteAccountForm(user, communities);
  const {
    field: { value: newOwners, onChange: setNewOwners },
    fieldState: { error: choiceError },
  } = useController({ control, name: 'newOwners' });

  return (
    <ScreenScrollView>
      <DeletionSummary username={user.username} />
      {communities.length > 0 && (
        <Card title={t('accountSettings.deletion.ownedCommunities')}>
          {communities.map((community) => (
            <OwnedCommunityRow
              key={community.id}
              community={community}
              newOwner={newOwners[community.id]}
              onChoose={(newOwner) => setNewOwners({ ...newOwners, [community.id]: newOwner })}
            />
          ))}
        </Card>
      )}
      <InlineError message={choiceError?.message} />
      {user.hasPassword && (
        <CurrentPasswordField control={control} name="password" returnKeyType="done" />
      )}
      <InlineError message={formError} />
      <Button
        label={t('accountSettings.deletion.action')}
        variant="danger"
        isLoading={isSubmitting}
        onPress={submit}
        style={styles.submitButton}
      />
    </ScreenScrollView>
  );
}

function DeletionSummary({ username }: { username: string }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'accountSettings.deletion' });
  const serverName = useAccount().server.name;
  return (
    <>
      <View style={styles.heading}>
        <IconTile icon={TrashIcon} tone="danger" size={56} />
        <Text role="heading" variant="headline" isCentered>
          {t('heading')}
        </Text>
        <Text color="textMuted" isCentered style={styles.description}>
          {t('description', { username, serverName })}
        </Text>
      </View>
      <Card>
        <SettingsRow
          leading={<IconTile icon={EraserIcon} tone="danger" />}
          title={t('removedTitle')}
          description={t('removedDescription')}
        />
        <SettingsRow
          icon={ChatsCircleIcon}
          title={t('keptTitle')}
          description={t('keptDescription')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  description: { alignSelf: 'stretch' },
  submitButton: { marginTop: 'auto' },
});
