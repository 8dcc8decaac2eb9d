import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Community } from '@/api/generated';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

import { listCategories } from '../channelCategories';
import { formatSlowMode } from '../formatSlowMode';
import { CategoryChips } from './CategoryChips';
import type { ChannelValues } from './channelForm';

const SLOW_MODE_OPTIONS_SECONDS = [0, 10, 30, 60, 300, 3600];

type ChannelFieldsProps = { control: Control<ChannelValues>; community: Community };

export function ChannelFields({ control, community }: ChannelFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isText = useWatch({ control, name: 'kind' }) === 'text';
  const { field: category } = useController({ control, name: 'category' });
  const { field: slowMode } = useController({ control, name: 'slowModeSeconds' });
  const { field: privacy } = useController({ control, name: 'isPrivate' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('channels.nameLabel')}
        autoCapitalize="none"
        returnKeyType="done"
      />
      {isText && (
        <FormTextField
          control={control}
          name="topic"
          label={t('channels.topicLabel')}
          placeholder={t('channels.topicPlaceholder')}
          returnKeyType="done"
        />
      )}
      <View style={styles.field}>
        <FormTextField
          control={control}
          name="category"
          label={t('channels.categoryLabel')}
          placeholder={t('channels.categoryPlaceholder')}
          returnKeyType="done"
        />
        <CategoryChips
          categories={listCategories(community.channels)}
          selectedCategory={category.value}
          onSelect={category.onChange}
        />
      </View>
      {isText && (
        <View style={styles.field}>
          <SegmentedControl
            label={t('channels.slowMode.label')}
            options={SLOW_MODE_OPTIONS_SECONDS.map((value) => ({
              value,
              label: formatSlowMode(value),
            }))}
            value={slowMode.value}
            onChange={slowMode.onChange}
          />
          <Text variant="footnote" color="textMuted">
            {t('channels.slowMode.hint')}
          </Text>
        </View>
      )}
      <Card>
        <SwitchRow
          icon={LockSimpleIcon}
          title={t('channels.private')}
          description={t('channels.privateDescription')}
          isOn={privacy.value}
          onChange={privacy.onChange}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
