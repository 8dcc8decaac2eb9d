import { FileIcon } from 'phosphor-react-native/src/icons/File';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { AttachmentKind, UserSummary } from '@/api/generated';
import { Icon, type IconComponent } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { AuthorSheet } from './AuthorSheet';
import type { SearchTarget } from './searchQueries';

const ATTACHMENT_FILTERS: { kind: AttachmentKind; icon: IconComponent }[] = [
  { kind: 'image', icon: ImageIcon },
  { kind: 'video', icon: VideoCameraIcon },
  { kind: 'file', icon: FileIcon },
  { kind: 'voice', icon: MicrophoneIcon },
];

export type SearchFilters = { author?: UserSummary; attachmentKind?: AttachmentKind };

type SearchFilterBarProps = {
  target: SearchTarget;
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
};

export function SearchFilterBar({ target, filters, onChange }: SearchFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const authorSheet = useDisclosure();
  const { author, attachmentKind } = filters;

  function selectAuthor(user: UserSummary): void {
    authorSheet.close();
    onChange({ author: user, attachmentKind });
  }

  function toggleAttachmentKind(kind: AttachmentKind): void {
    onChange({ author, attachmentKind: kind === attachmentKind ? undefined : kind });
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bar}
      >
        <FilterChip
          icon={UserIcon}
          label={
            author
              ? t('search.filters.authorName', { name: author.displayName })
              : t('search.filters.author')
          }
          isActive={author !== undefined}
          onPress={author ? () => onChange({ attachmentKind }) : authorSheet.open}
        />
        {ATTACHMENT_FILTERS.map(({ kind, icon }) => (
          <FilterChip
            key={kind}
            icon={icon}
            label={t(`search.filters.${kind}`)}
            isActive={kind === attachmentKind}
            onPress={() => toggleAttachmentKind(kind)}
          />
        ))}
      </ScrollView>
      <AuthorSheet
        target={target}
        isOpen={authorSheet.isOpen}
        onClose={authorSheet.close}
        onSelect={selectAuthor}
      />
    </View>
  );
}

type FilterChipProps = {
  icon: IconComponent;
  label: string;
  isActive: boolean;
  onPress: () => void;
};

function FilterChip({ icon, label, isActive, onPress }: FilterChipProps): ReactNode {
  const styles = useStyles(themedStyles);
  const color = isActive ? 'primaryText' : 'textMuted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isActive}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isActive && styles.activeChip]}
    >
      <Icon icon={icon} color={color} size={16} weight={isActive ? 'fill' : 'regular'} />
      <Text variant="footnote" font="semibold" color={color}>
        {label}
      </Text>
      {isActive && <Icon icon={XIcon} color={color} size={12} weight="bold" />}
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceCard,
  },
  activeChip: { backgroundColor: colors.primaryTint },
}));
