import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pickerIds } from '@/constants/test-ids/editor';
import { Icon } from '@/src/components/icon';
import { List } from '@/src/components/list';
import { fill } from '@/src/components/row';
import { SearchBar } from '@/src/components/search-bar';
import { Sheet } from '@/src/components/sheet';
import { EmptyState } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { KeyboardAvoidingView } from '@/src/platform/keyboard';
import { Tap } from '@/src/platform/tap';
import { useFocusReturn } from '@/src/platform/use-focus-return';
import { colors, space } from '@/src/theme';

type Props<Item> = {
  title: string;
  subtitle?: string;
  searchLabel: string;
  find(typed: string): readonly Item[];
  describe(item: Item): { title: string; detail: string; chosen?: boolean };
  /** Says what to do when nothing is found. */
  emptyHint: string;
  /** A button under the search, for a record that is not in the list. */
  creator?(typed: string): ReactNode;
  onPick(item: Item): void;
  onClose(): void;
};

/** A full page that searches a list. One tap picks, and so does Enter, which takes the first match. */
export function PickerSheet<Item>(props: Props<Item>): ReactElement {
  const { title, subtitle, searchLabel, find, describe, emptyHint, creator, onPick, onClose } = props;
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  useFocusReturn();
  const items = find(typed);

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View style={styles.search}>
        <SearchBar
          autoFocus
          label={searchLabel}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => typed.trim() && items[0] && onPick(items[0])}
          testID={pickerIds.search}
        />
        {creator?.(typed.trim())}
      </View>
      <KeyboardAvoidingView behavior="padding" style={fill}>
        <List
          data={items}
          contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: bottom + space.lg }}
          ListEmptyComponent={<EmptyState icon="search" title="Nothing matches" hint={emptyHint} />}
          renderItem={({ item, index }) => <Option {...describe(item)} at={index} onPress={() => onPick(item)} />}
        />
      </KeyboardAvoidingView>
    </Sheet>
  );
}

type OptionProps = { title: string; detail: string; chosen?: boolean; at: number; onPress(): void };

function Option({ title, detail, chosen, at, onPress }: OptionProps): ReactElement {
  return (
    <Tap onPress={onPress} testID={pickerIds.option(at)} style={styles.option}>
      <View style={fill}>
        <Text variant="figure" color={chosen ? 'green' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name={chosen ? 'checkmark' : 'chevron-forward'} size={16} color={chosen ? 'green' : 'faint'} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  option: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
});
