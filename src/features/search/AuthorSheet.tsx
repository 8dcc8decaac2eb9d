import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { NoMatchesState } from '@/components/NoMatchesState';
import { SearchField } from '@/components/SearchField';
import { SheetBottomSpacer, type SheetControlProps, SheetFrame } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { QueryContent } from '@/features/connection/QueryContent';
import { UserRow } from '@/features/users/UserRow';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { spacing } from '@/theme/metrics';

import { MAX_SEARCH_LENGTH, type SearchTarget } from './searchQueries';
import { usePeopleSearchQuery } from './usePeopleSearchQuery';

type AuthorPickerProps = { target: SearchTarget; onSelect: (user: UserSummary) => void };

export function AuthorSheet(props: SheetControlProps & AuthorPickerProps): ReactNode {
  const { isOpen, onClose, ...pickerProps } = props;
  return (
    <SheetFrame isOpen={isOpen} onClose={onClose} height="80%">
      <AuthorPicker {...pickerProps} />
    </SheetFrame>
  );
}

function AuthorPicker({ target, onSelect }: AuthorPickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = usePeopleSearchQuery(target, useDebouncedValue(text.trim()));
  const title = t('search.authorSheetTitle');
  return (
    <View role="dialog" aria-label={title} aria-modal style={styles.picker}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" isCentered>
          {title}
        </Text>
        <SearchField
          label={t('search.searchPeople')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
        />
      </View>
      <QueryContent query={query}>
        {(users) => (
          <BottomSheetFlatList
            data={users}
            renderItem={({ item }) => <UserRow user={item} onPress={() => onSelect(item)} />}
            ListEmptyComponent={NoMatchesState}
            ListFooterComponent={SheetBottomSpacer}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
